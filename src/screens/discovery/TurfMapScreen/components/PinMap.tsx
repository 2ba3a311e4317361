import RowVertical from 'iconsax-react-nativejs/dist/esm/RowVertical';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {TurfPin} from '../../../../../domain/api/search';
import {formatRupees} from '../../../../../domain/rules/format';
import type {Bounds, Coordinates} from '../../../../../domain/rules/geo';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../components/Notice/Notice';
import type {MapPin, MapViews} from '../../../../platform/types';
import {getSearchRadiusKm} from '../../../../utils/helpers/searchQuery';
import {useDebouncedFilters} from '../../../../utils/hooks/Search/useDebouncedFilters';
import {useTurfPins} from '../../../../utils/hooks/Search/useTurfPins';
import {useTheme} from '../../../../utils/hooks/Theme/useTheme';
import {PlaceSuggestion} from '../../components/PlaceSuggestion';
import {PinSheet} from './PinSheet';

/** The zoom level that shows about 1 km around the centre on a phone. Each level below doubles it. */
const ONE_KM_ZOOM = 13.7;

function toMapPin({id, name, lat, lng, amount}: TurfPin): MapPin {
  const label = formatRupees(amount);
  return {id, lat, lng, label, accessibilityLabel: `${name}, ${label}`};
}

interface PinMapProps {
  maps: MapViews;
  origin: Coordinates;
  onOpenList(): void;
}

export function PinMap({
  maps: {ClusterMap},
  origin,
  onOpenList,
}: PinMapProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const filters = useDebouncedFilters();
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [selectedPin, setSelectedPin] = useState<TurfPin>();
  const {
    data: turfPins,
    error,
    isFetching,
    refetch,
  } = useTurfPins(bounds, filters);
  const pins = useMemo(() => turfPins?.map(toMapPin) ?? [], [turfPins]);

  return (
    <View className="flex-1 overflow-hidden rounded-t-card">
      <ClusterMap
        center={origin}
        zoom={ONE_KM_ZOOM - Math.log2(getSearchRadiusKm(filters))}
        pins={pins}
        selectedPinId={selectedPin?.id ?? null}
        isDark={isDark}
        onPinPress={pinId =>
          setSelectedPin(turfPins?.find(pin => pin.id === pinId))
        }
        onBoundsChange={setBounds}
      />
      <View className="absolute left-gutter right-gutter top-3 gap-2">
        {filters.text !== '' && <PlaceSuggestion text={filters.text} />}
        <ErrorNotice error={error} onRetry={refetch} />
        {turfPins?.length === 0 && !isFetching && (
          <Notice tone="violet" message={t('discovery.map.noPins')} />
        )}
      </View>
      <View
        className="absolute bottom-9 self-center"
        style={{marginBottom: insets.bottom}}>
        <Button
          icon={RowVertical}
          label={t('discovery.map.list')}
          onPress={onOpenList}
        />
      </View>
      <PinSheet
        pin={selectedPin}
        origin={origin}
        filters={filters}
        onClose={() => setSelectedPin(undefined)}
      />
    </View>
  );
}
