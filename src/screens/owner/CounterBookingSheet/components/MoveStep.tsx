import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {RupeeField} from '../../../../components/Input/RupeeField';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {QueryView} from '../../../../components/State/QueryView';
import {AppText} from '../../../../components/Text/AppText';
import {toBlockTarget} from '../../../../utils/helpers/blocks';
import {showToast} from '../../../../utils/helpers/toast';
import {useUpdateCounterBooking} from '../../../../utils/hooks/Owner/useCounterBookings';
import {useOwnerTurf} from '../../../../utils/hooks/Owner/useOwnerTurf';
import {useMoveDraft} from '../hooks/useMoveDraft';
import {usePitchAvailability} from '../hooks/usePitchAvailability';
import type {StepProps} from '../types';
import {AvailabilityNotice} from './AvailabilityNotice';
import {MoveFields} from './MoveFields';

function MoveForm({
  turf,
  booking,
  onDone,
}: StepProps & {turf: OwnerTurf}): ReactElement {
  const {t} = useTranslation();
  const {customerName, paidAmount, seriesId} = booking.counter;
  const draft = useMoveDraft(turf, booking);
  const {run, sport, amount, listedPrice} = draft;
  const availability = usePitchAvailability(booking, draft.date, run);
  const updateMutation = useUpdateCounterBooking(turf.id);

  const getAmountError = (): string | undefined => {
    if (amount === null || Number.isNaN(amount)) {
      return t('calendar.counter.invalidAmount');
    }
    return amount < paidAmount
      ? t('calendar.move.belowPaid', {amount: formatRupees(paidAmount)})
      : undefined;
  };
  const saveMove = (): void =>
    updateMutation.mutate(
      {
        params: {id: booking.id},
        body: {...toBlockTarget(run), sport, amount: amount ?? undefined},
      },
      {
        onSuccess: () => {
          onDone();
          showToast(
            'success',
            t('calendar.move.saved', {time: formatDayTimeRange(run)}),
          );
        },
      },
    );

  return (
    <>
      <AppText tone="soft" className="-mt-2">
        {t('calendar.move.current', {
          name: customerName,
          time: formatDayTimeRange(parseInterval(booking)),
          pitch: booking.pitchName,
        })}
        {!!seriesId && ` ${t('calendar.move.onlyThisWeek')}`}
      </AppText>
      <MoveFields turf={turf} draft={draft} />
      <RupeeField
        label={t('calendar.counter.price')}
        value={amount}
        onChange={draft.setAmount}
        hint={
          amount === listedPrice
            ? undefined
            : t('calendar.move.listedPrice', {
                amount: formatRupees(listedPrice),
              })
        }
        error={getAmountError()}
      />
      <AvailabilityNotice run={run} availability={availability} />
      <ErrorNotice error={updateMutation.error} />
      <Button
        label={t('calendar.move.save')}
        isLoading={updateMutation.isPending}
        isDisabled={availability?.isTaken || !!getAmountError()}
        onPress={saveMove}
      />
    </>
  );
}

export function MoveStep(props: StepProps): ReactElement {
  const query = useOwnerTurf(props.booking.turfId);
  return (
    <QueryView query={query}>
      {turf => <MoveForm {...props} turf={turf} />}
    </QueryView>
  );
}
