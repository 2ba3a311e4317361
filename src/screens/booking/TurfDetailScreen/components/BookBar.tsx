import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import type {RunRequest} from '../../../../../domain/rules/availability';
import {isOverlapping, parseInterval} from '../../../../../domain/rules/time';
import {OwnHoldNotice} from '../../../../components/Booking/OwnHoldNotice';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {hasErrorCode, isTransientError} from '../../../../models/ApiError';
import {showErrorToast} from '../../../../utils/helpers/errors';
import {useMe} from '../../../../utils/hooks/Account/useMe';
import {useCreateHold} from '../../../../utils/hooks/Booking/useCreateHold';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {SelectionBar} from '../../components/SelectionBar';
import {SelectionNotice} from '../../components/SelectionNotice';
import type {SlotPickerState} from '../../hooks/useSlotPicker';

interface BookBarProps {
  turfId: string;
  picker: SlotPickerState;
  ownHold: Booking | undefined;
  onShowGrid(): void;
}

export function BookBar({
  turfId,
  picker,
  ownHold,
  onShowGrid,
}: BookBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {data: user} = useMe();
  const holdMutation = useCreateHold(turfId);
  const {run, sport, turf} = picker;

  function openCheckout(booking: Booking): void {
    picker.clearRun();
    holdMutation.reset();
    navigation.navigate('Checkout', {bookingId: booking.id});
  }

  function holdRun(request: RunRequest): void {
    holdMutation.mutate(request, {
      onSuccess: openCheckout,
      onError: error => {
        if (hasErrorCode(error, 'slot_taken')) {
          showErrorToast(error);
          picker.clearRun();
          holdMutation.reset();
        }
      },
    });
  }

  function getDisabledReason(): string | null {
    if (user && turf?.ownerId === user.id) {
      return t('booking.turf.ownTurf');
    }
    return isOnline ? null : t('booking.turf.offline');
  }

  function renderNotice(): ReactNode {
    // The live event of the player's own hold can arrive before its response.
    if (holdMutation.isPending) {
      return null;
    }
    if (
      holdMutation.isError &&
      holdMutation.variables.start === run?.start &&
      holdMutation.variables.end === run.end
    ) {
      const isRetryable = isTransientError(holdMutation.error);
      return (
        <ErrorNotice
          error={holdMutation.error}
          onRetry={
            isRetryable ? () => holdRun(holdMutation.variables) : undefined
          }
        />
      );
    }
    if (ownHold && (!run || isOverlapping(run, parseInterval(ownHold)))) {
      return <OwnHoldNotice hold={ownHold} onResume={openCheckout} />;
    }
    return <SelectionNotice picker={picker} />;
  }

  return (
    <>
      {renderNotice()}
      <SelectionBar
        picker={picker}
        onShowGrid={onShowGrid}
        disabledReason={getDisabledReason()}
        action={{
          label: t('booking.turf.book'),
          isLoading: holdMutation.isPending,
          onPress: quotedRun => holdRun({...quotedRun, sport}),
        }}
      />
    </>
  );
}
