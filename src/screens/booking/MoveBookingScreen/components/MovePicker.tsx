import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../../domain/rules/format';
import {
  isSamePitchRun,
  parsePitchRun,
} from '../../../../../domain/rules/selection';
import {isOverlapping} from '../../../../../domain/rules/time';
import {TurfSummary} from '../../../../components/Booking/TurfSummary';
import {Screen} from '../../../../components/Screen/Screen';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {SelectionBar} from '../../components/SelectionBar';
import {SelectionNotice} from '../../components/SelectionNotice';
import {SlotPicker} from '../../components/SlotPicker';
import {useSlotPicker, type QuotedRun} from '../../hooks/useSlotPicker';
import {ConfirmMoveSheet} from './ConfirmMoveSheet';
import type {MoveTarget} from './MoveSummary';

interface MovePickerProps {
  booking: Booking;
  onMoved(): void;
  onPaymentDue(): void;
}

export function MovePicker({
  booking,
  onMoved,
  onPaymentDue,
}: MovePickerProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [target, setTarget] = useState<MoveTarget | null>(null);
  const bookedRun = useMemo(() => parsePitchRun(booking), [booking]);
  const picker = useSlotPicker(
    booking.turfId,
    {
      sport: booking.sport,
      date: booking.gridDate,
      pitchId: booking.pitchId,
      run: null,
    },
    bookedRun,
  );

  function getDisabledReason(): string | null {
    if (picker.quotedRun && isSamePitchRun(picker.quotedRun, bookedRun)) {
      return t('booking.move.unchanged');
    }
    return isOnline ? null : t('booking.move.offline');
  }

  function reviewMove(run: QuotedRun): void {
    const pitch = picker.turf?.pitches.find(({id}) => id === run.pitchId);
    setTarget(pitch ? {...run, pitchName: pitch.name} : null);
  }

  return (
    <Screen
      title={t('booking.move.title')}
      onRefresh={picker.refetch}
      footer={
        <>
          {!target && <SelectionNotice picker={picker} />}
          <SelectionBar
            picker={picker}
            disabledReason={getDisabledReason()}
            action={{label: t('booking.move.action'), onPress: reviewMove}}
          />
        </>
      }>
      <TurfSummary
        turf={booking.turf}
        caption={t('booking.move.current', {
          time: formatDayTimeRange(bookedRun),
          amount: formatRupees(booking.amount),
        })}
      />
      <SlotPicker
        picker={picker}
        isOwnSlot={slot => isOverlapping(slot, bookedRun)}
      />
      <ConfirmMoveSheet
        booking={booking}
        target={target}
        onClose={() => setTarget(null)}
        onMoved={onMoved}
        onPaymentDue={onPaymentDue}
      />
    </Screen>
  );
}
