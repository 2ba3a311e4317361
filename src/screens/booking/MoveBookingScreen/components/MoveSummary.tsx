import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {getCancellationDeadline} from '../../../../../domain/rules/booking';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {CancellationNotice} from '../../../../components/Booking/CancellationNotice';
import {AppText} from '../../../../components/Text/AppText';
import type {QuotedRun} from '../../hooks/useSlotPicker';

export type MoveTarget = QuotedRun & {pitchName: string};

interface MoveSummaryProps {
  booking: Booking;
  target: MoveTarget;
}

function RunRow({
  kind,
  run,
}: {
  kind: 'from' | 'to';
  run: MoveTarget;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      className={`px-4 py-2.5 ${kind === 'to' ? 'bg-lime-tint' : 'bg-surface'}`}>
      <View className="flex-row gap-3">
        <AppText
          variant="small"
          tone="soft"
          numberOfLines={1}
          className="flex-1">
          {t(`booking.move.${kind}`, {pitch: run.pitchName})}
        </AppText>
        <AppText variant="small">{formatRupees(run.amount)}</AppText>
      </View>
      <AppText variant="label" tone={kind === 'to' ? 'ink' : 'soft'}>
        {formatDayTimeRange(run)}
      </AppText>
    </View>
  );
}

/** The old and the new time, and the cancellation terms of the new one. */
export function MoveSummary({booking, target}: MoveSummaryProps): ReactElement {
  const deadline = getCancellationDeadline({
    start: target.start,
    cancelWindowHours: booking.cancelWindowHours,
  });
  return (
    <>
      <View className="overflow-hidden rounded-2xl border border-line">
        <RunRow kind="from" run={{...booking, ...parseInterval(booking)}} />
        <RunRow kind="to" run={target} />
      </View>
      <CancellationNotice deadline={deadline} />
    </>
  );
}
