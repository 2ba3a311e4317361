import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDayTimeRange} from '../../../../domain/rules/format';
import {LIMITS} from '../../../../domain/rules/limits';
import {isOverlapping} from '../../../../domain/rules/time';
import {Notice} from '../../../components/Notice/Notice';
import {formatDuration} from '../../../utils/helpers/formatDuration';
import type {SlotPickerState} from '../hooks/useSlotPicker';

/** Reports that the selected run is no longer free, or why a press did not extend it. */
export function SelectionNotice({
  picker,
}: {
  picker: SlotPickerState;
}): ReactNode {
  const {t} = useTranslation();
  const {run, hint, slots, quotedRun} = picker;
  if (run && slots && !quotedRun) {
    const isTaken = slots.some(
      slot => slot.status !== 'free' && isOverlapping(slot, run),
    );
    return (
      <Notice
        tone="warning"
        title={isTaken ? t('errors.codes.slot_taken') : undefined}
        message={t('booking.selection.unavailable', {
          time: formatDayTimeRange(run),
        })}
      />
    );
  }
  return (
    hint && (
      <Notice
        message={t(`booking.selection.hints.${hint}`, {
          duration: formatDuration(LIMITS.maxBookingMinutes),
        })}
      />
    )
  );
}
