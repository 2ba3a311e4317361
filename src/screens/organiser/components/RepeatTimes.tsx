import {useNavigation} from '@react-navigation/native';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../domain/api/bookings';
import type {FreeTime} from '../../../../domain/api/turfs';
import {formatDayTime} from '../../../../domain/rules/format';
import {parseInterval, toIstDate} from '../../../../domain/rules/time';
import {OwnHoldNotice} from '../../../components/Booking/OwnHoldNotice';
import {Button} from '../../../components/Button/Button';
import {ErrorNotice} from '../../../components/Notice/ErrorNotice';
import {Notice} from '../../../components/Notice/Notice';
import {SkeletonList} from '../../../components/State/Skeleton';
import {AppText} from '../../../components/Text/AppText';
import {useCreateHold} from '../../../utils/hooks/Booking/useCreateHold';
import {useIsOnline} from '../../../utils/hooks/useIsOnline';
import {useRepeatTimes} from '../hooks/useRepeatTimes';
import {RepeatTimeRow} from './RepeatTimeRow';

const ALTERNATIVE_COUNT = 3;

interface RepeatTimesProps {
  booking: Booking;
  /** Called before another screen opens. */
  onNavigate?(): void;
}

/** Offers the booking's time in the next free week, or the nearest free times. One tap holds it. */
export function RepeatTimes({
  booking,
  onNavigate,
}: RepeatTimesProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {turfId, sport, pitchId} = booking;
  const {preferredStart, ownHold, query} = useRepeatTimes(booking);
  const holdMutation = useCreateHold(turfId);

  function openCheckout({id}: Booking): void {
    onNavigate?.();
    navigation.navigate('Checkout', {bookingId: id});
  }

  function holdTime(freeTime: FreeTime): void {
    holdMutation.mutate(
      {...parseInterval(freeTime), sport, pitchId},
      {onSuccess: openCheckout},
    );
  }

  function openTurf(): void {
    onNavigate?.();
    navigation.navigate('TurfDetail', {
      turfId,
      sport,
      date: toIstDate(preferredStart),
    });
  }

  function renderTimes(freeTimes: FreeTime[]): ReactElement {
    if (freeTimes.length === 0) {
      return <AppText tone="soft">{t('organiser.again.none')}</AppText>;
    }
    const exactTime = freeTimes.find(
      ({start}) => Date.parse(start) === preferredStart,
    );
    const offeredTimes = exactTime
      ? [exactTime]
      : freeTimes.slice(0, ALTERNATIVE_COUNT);
    return (
      <>
        <AppText tone="soft">
          {exactTime
            ? t('organiser.again.sameTime')
            : t('organiser.again.nearest', {
                time: formatDayTime(preferredStart),
              })}
        </AppText>
        {offeredTimes.map(freeTime => {
          const isHolding =
            holdMutation.isPending &&
            holdMutation.variables.start === Date.parse(freeTime.start);
          return (
            <RepeatTimeRow
              key={freeTime.start}
              freeTime={freeTime}
              isLoading={isHolding}
              isDisabled={holdMutation.isPending && !isHolding}
              onBook={() => holdTime(freeTime)}
            />
          );
        })}
      </>
    );
  }

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={CloudCross}
        message={t('booking.turf.offline')}
      />
    );
  }
  if (ownHold) {
    return <OwnHoldNotice hold={ownHold} onResume={openCheckout} />;
  }
  return (
    <View className="gap-2">
      {query.isPending && (
        <SkeletonList count={1} itemClassName="h-24 rounded-2xl" />
      )}
      {query.data ? (
        renderTimes(query.data)
      ) : (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      <ErrorNotice error={holdMutation.error} />
      <Button
        isCompact
        variant="text"
        label={t('organiser.again.seeAll')}
        onPress={openTurf}
      />
    </View>
  );
}
