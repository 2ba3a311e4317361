import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {formatDayTimeRange} from '../../../../../domain/rules/format';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {CustomerFields} from '../../../../components/Owner/CustomerFields';
import {PaymentFields} from '../../../../components/Owner/PaymentFields';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {toBlockTarget} from '../../../../utils/helpers/blocks';
import {showToast} from '../../../../utils/helpers/toast';
import {
  useCreateCounterBooking,
  useWeeklyConflicts,
} from '../../../../utils/hooks/Owner/useCounterBookings';
import {SportChips} from '../../../components/SportChips';
import type {CounterDraft} from '../hooks/useCounterDraft';
import type {SelectionSheetProps} from '../types';
import {ConflictNotice} from './ConflictNotice';
import {WeeklyRepeatFields} from './WeeklyRepeatFields';

export function NewCounterBookingSheet({
  isOpen,
  turf,
  selection,
  pitchName,
  draft: {form, sports, sport, selectSport},
  onClose,
  onDone,
}: SelectionSheetProps & {draft: CounterDraft}): ReactElement {
  const {t} = useTranslation();
  const [weekCount, setWeekCount] = useState(1);
  const isWeekly = weekCount > 1;
  const createMutation = useCreateCounterBooking(turf.id);
  // One id per selection, so that a retry after a lost response returns the same booking.
  const target = useMemo(
    () => ({id: createUuid(), ...toBlockTarget(selection)}),
    [selection],
  );
  const conflicts = useWeeklyConflicts(turf.id, {
    firstWeek: target,
    weekCount,
    isEnabled: isWeekly,
  });
  const conflictCount = isWeekly ? (conflicts.data?.length ?? 0) : 0;

  const saveBooking = form.handleSubmit(fields =>
    createMutation.mutate(
      {
        params: {id: turf.id},
        body: {
          ...fields,
          ...target,
          sport,
          weekCount,
          skipConflicts: conflictCount > 0,
        },
      },
      {
        onSuccess: ({blocks}) => {
          onDone();
          showToast(
            'success',
            t('calendar.counter.saved', {
              name: fields.customerName,
              count: blocks.length,
            }),
          );
        },
      },
    ),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('calendar.counter.newTitle')}
      footer={
        <>
          {isWeekly && <ConflictNotice conflicts={conflicts} />}
          <ErrorNotice error={createMutation.error} />
          <Button
            label={
              isWeekly
                ? t('calendar.repeat.save', {count: weekCount - conflictCount})
                : t('calendar.counter.save')
            }
            isLoading={createMutation.isPending}
            isDisabled={
              isWeekly && (!conflicts.data || conflictCount === weekCount)
            }
            onPress={saveBooking}
          />
        </>
      }>
      <AppText
        tone="soft"
        className="-mt-2">{`${formatDayTimeRange(selection)} · ${pitchName}`}</AppText>
      <CustomerFields form={form} autoFocus />
      {sports.length > 1 && (
        <SportChips sports={sports} value={sport} onChange={selectSport} />
      )}
      <PaymentFields form={form} />
      <WeeklyRepeatFields
        firstWeek={selection}
        weekCount={weekCount}
        onChange={setWeekCount}
      />
    </Sheet>
  );
}
