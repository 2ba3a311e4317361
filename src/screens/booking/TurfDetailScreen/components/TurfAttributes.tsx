import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Grid2 from 'iconsax-react-nativejs/dist/esm/Grid2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Turf, TurfCard} from '../../../../../domain/api/turfs';
import {Card} from '../../../../components/Card/Card';
import {FacilityLabel} from '../../../../components/Facility/FacilityLabel';
import {ListRow} from '../../../../components/List/ListRow';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {joinDetails} from '../../../../utils/helpers/joinText';
import {useSportLabel} from '../../../../utils/hooks/Turf/useSports';
import {
  formatOpeningHours,
  formatPriceRange,
} from '../../../../utils/helpers/scheduleLabels';

interface TurfAttributesProps {
  facilities: TurfCard['facilities'];
  /** Adds the prices, hours, pitches and cancellation terms once it has loaded. */
  turf: Turf | undefined;
}

function AttributeRows({turf}: {turf: Turf}): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const priceLines = turf.sports.map(
    sport => `${getSportLabel(sport)}: ${formatPriceRange(turf, sport)}`,
  );
  const pitchLines = turf.pitches.map(({name, size, sports}) =>
    joinDetails([name, size, sports?.map(getSportLabel).join(', ')]),
  );
  return (
    <>
      <ListRow
        icon={Tag}
        title={t('booking.attributes.prices')}
        description={priceLines.join('\n')}
      />
      <ListRow
        icon={Clock}
        title={t('booking.attributes.hours')}
        description={formatOpeningHours(turf.openingHours).join('\n')}
      />
      <ListRow
        icon={Grid2}
        title={t('booking.attributes.pitches', {count: turf.pitches.length})}
        description={pitchLines.join('\n')}
      />
      <ListRow
        icon={ShieldTick}
        title={t('booking.attributes.cancellation')}
        description={t('booking.attributes.cancellationTerms', {
          count: turf.cancelWindowHours,
        })}
      />
    </>
  );
}

export const TurfAttributes = memo(function TurfAttributesContent({
  facilities,
  turf,
}: TurfAttributesProps): ReactElement | null {
  const {t} = useTranslation();
  if (!turf && facilities.length === 0) {
    return null;
  }
  return (
    <View className="gap-3 pt-2">
      <SectionTitle title={t('booking.attributes.title')} />
      <Card isPadded={false} className="px-4 py-2">
        {facilities.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5 py-2">
            {facilities.map(facility => (
              <FacilityLabel key={facility} facility={facility} />
            ))}
          </View>
        )}
        {turf && <AttributeRows turf={turf} />}
      </Card>
    </View>
  );
});
