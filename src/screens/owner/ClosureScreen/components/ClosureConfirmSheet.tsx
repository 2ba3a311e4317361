import CloudDrizzle from 'iconsax-react-nativejs/dist/esm/CloudDrizzle';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {formatRupees} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {ListRow} from '../../../../components/List/ListRow';
import {ReasonField} from '../../../../components/Owner/ReasonField';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {formatPeriod} from '../../../../utils/helpers/ownerLabels';
import {isOutcomeUnknown} from '../../../../utils/hooks/Owner/useCalendarMutation';
import {useCreateClosure} from '../../../../utils/hooks/Owner/useClosure';
import {useReasonForm} from '../../../../utils/hooks/Owner/useReasonForm';
import type {Closure} from '../types';

interface ClosureConfirmSheetProps {
  isOpen: boolean;
  turfId: string;
  closure: Closure;
  onClose(): void;
  onCreated(closure: Closure): void;
}

export function ClosureConfirmSheet({
  isOpen,
  turfId,
  closure,
  onClose,
  onCreated,
}: ClosureConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  const form = useReasonForm(t('calendar.reason.presets.rain'));
  const createMutation = useCreateClosure(turfId);
  const {start, end, pitchId} = closure.target;
  // One id per target, so that a retry after a lost response lists the same bookings.
  const target = useMemo(
    () => ({id: createUuid(), start, end, pitchId}),
    [start, end, pitchId],
  );
  // The live preview empties as soon as the closure is stored, before its response arrives.
  const [submittedImpact, setSubmittedImpact] = useState(closure.impact);
  const impact = isOutcomeUnknown(createMutation, target.id)
    ? submittedImpact
    : closure.impact;
  const {bookings, refundAmount, counterBookings} = impact;
  const sentences = [
    t('calendar.closure.confirm.online', {
      count: bookings.length,
      amount: formatRupees(refundAmount),
    }),
    counterBookings.length > 0 &&
      t('calendar.closure.confirm.counter', {count: counterBookings.length}),
  ];

  const createClosure = form.handleSubmit(({reason}) => {
    setSubmittedImpact(impact);
    createMutation.mutate(
      {params: {id: turfId}, body: {...target, reason}},
      {onSuccess: result => onCreated({...closure, impact: result})},
    );
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('calendar.closure.confirm.title')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={
        refundAmount > 0
          ? t('calendar.closure.confirm.closeAndRefund', {
              amount: formatRupees(refundAmount),
            })
          : t('calendar.closure.confirm.close')
      }
      cancelLabel={t('calendar.closure.confirm.cancel')}
      isLoading={createMutation.isPending}
      error={createMutation.error}
      onConfirm={createClosure}
      onClose={onClose}>
      <ListRow
        icon={CloudDrizzle}
        title={formatPeriod(parseInterval(closure.target))}
        description={closure.pitchName}
      />
      <ReasonField
        control={form.control}
        hint={t('calendar.closure.reasonHint')}
      />
    </ConfirmSheet>
  );
}
