import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TurfPin} from '../../../../../domain/api/search';
import type {FreeTime} from '../../../../../domain/api/turfs';
import {getDistanceKm, type Coordinates} from '../../../../../domain/rules/geo';
import {parseIstDateTime, toIso} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {Photo} from '../../../../components/Photo/Photo';
import {RatingSummary} from '../../../../components/Rating/RatingSummary';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {QueryView} from '../../../../components/State/QueryView';
import {Skeleton} from '../../../../components/State/Skeleton';
import {AppText} from '../../../../components/Text/AppText';
import {FreeTimeChips} from '../../../../components/Turf/FreeTimeChips';
import {TurfCardSkeletons} from '../../../../components/Turf/TurfCardSkeletons';
import {TurfPrice} from '../../../../components/Turf/TurfPrice';
import type {SearchFilters} from '../../../../store/searchStore';
import {formatTurfLocation} from '../../../../utils/helpers/turfLabels';
import {FREE_TIMES_PER_CARD} from '../../../../utils/hooks/Search/useTurfSearch';
import {useFreeTimes} from '../../../../utils/hooks/Turf/useFreeTimes';
import {useOpenTurf} from '../../../../utils/hooks/Turf/useOpenTurf';
import {useTurf} from '../../../../utils/hooks/Turf/useTurf';

/** Free times are listed around this time when the filters name a date only. */
const DEFAULT_START = '18:00';

interface PinSheetProps {
  pin: TurfPin | undefined;
  origin: Coordinates;
  filters: SearchFilters;
  onClose(): void;
}

export function PinSheet({pin, ...summaryProps}: PinSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={!!pin}
      onClose={summaryProps.onClose}
      title={pin?.name ?? ''}>
      {pin && <PinSummary pin={pin} {...summaryProps} />}
    </Sheet>
  );
}

function PinSummary({
  pin,
  origin,
  filters,
  onClose,
}: PinSheetProps & {pin: TurfPin}): ReactElement {
  const {t} = useTranslation();
  const {sport, date, start, durationMinutes} = filters;
  const near = date && toIso(parseIstDateTime(date, start ?? DEFAULT_START));
  const openTurf = useOpenTurf(sport);
  const turfQuery = useTurf(pin.id);
  const {data: nearestTimes = [], isPending} = useFreeTimes(pin.id, {
    sport,
    near,
    duration: durationMinutes,
  });

  const freeTimes = nearestTimes
    .slice(0, FREE_TIMES_PER_CARD)
    .sort((first, second) => first.start.localeCompare(second.start));
  const match = start
    ? freeTimes.find(freeTime => freeTime.start === near)
    : undefined;
  const selectTurf = (freeTime: FreeTime | undefined): void => {
    onClose();
    openTurf(pin, freeTime);
  };

  return (
    <QueryView query={turfQuery} skeleton={<TurfCardSkeletons count={1} />}>
      {turf => (
        <View className="gap-3">
          <Photo uri={turf.coverPhotoUrl} className="h-36 rounded-2xl" />
          <View className="flex-row items-center gap-3">
            <View className="flex-1 gap-0.5">
              <RatingSummary
                average={turf.ratingAvg}
                count={turf.ratingCount}
              />
              <AppText variant="small" tone="soft" numberOfLines={1}>
                {formatTurfLocation({
                  ...turf,
                  distanceKm: getDistanceKm(origin, turf),
                })}
              </AppText>
            </View>
            <TurfPrice turf={{...turf, match}} sport={sport} />
          </View>
          {isPending ? (
            <Skeleton className="h-12 rounded-2xl" />
          ) : (
            <FreeTimeChips
              turfName={turf.name}
              freeTimes={freeTimes}
              onSelect={selectTurf}
            />
          )}
          <Button
            label={t('discovery.map.viewTurf')}
            onPress={() => selectTurf(match)}
          />
        </View>
      )}
    </QueryView>
  );
}
