import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../../../../domain/api/catalog';
import type {Coordinates} from '../../../../../../domain/rules/geo';
import {Chip} from '../../../../../components/Chip/Chip';
import {ChipRow} from '../../../../../components/Chip/ChipRow';
import {ErrorNotice} from '../../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../../components/Notice/Notice';
import {Skeleton} from '../../../../../components/State/Skeleton';
import {usePlaceSearch} from '../../../../../utils/hooks/Place/usePlaceSearch';

const MAX_MATCH_COUNT = 5;

interface AddressMatchesProps {
  address: string;
  position: Coordinates | null;
  onSelect(place: Place): void;
  onBestMatchChange?(place: Place | undefined): void;
}

/** The places that `address` geocodes to, best first. */
export function AddressMatches({
  address,
  position,
  onSelect,
  onBestMatchChange,
}: AddressMatchesProps): ReactElement {
  const {t} = useTranslation();
  const {data: places, error, refetch} = usePlaceSearch(address);

  const reportBestMatch = useEffectEvent((place: Place | undefined) =>
    onBestMatchChange?.(place),
  );
  useEffect(() => {
    if (places) {
      reportBestMatch(places[0]);
    }
  }, [places]);

  if (!places) {
    return error ? (
      <ErrorNotice error={error} onRetry={refetch} />
    ) : (
      <Skeleton className="h-11 w-48 rounded-full" />
    );
  }
  if (places.length === 0) {
    return <Notice message={t('editor.location.noMatch')} />;
  }
  return (
    <ChipRow>
      {places.slice(0, MAX_MATCH_COUNT).map(place => (
        <Chip
          key={`${place.name},${place.lat},${place.lng}`}
          icon={Location}
          label={
            place.name === place.city
              ? place.name
              : `${place.name}, ${place.city}`
          }
          isSelected={place.lat === position?.lat && place.lng === position.lng}
          onPress={() => onSelect(place)}
        />
      ))}
    </ChipRow>
  );
}
