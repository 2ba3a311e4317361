import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {useCancelBooking} from '../../../../utils/hooks/Booking/useCancelBooking';

/** Releases the hold when the player leaves. Asks first if an order exists, which may be paid. */
export function HoldReleaseGuard({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutate: cancelBooking, isPending, error} = useCancelBooking();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const bookingId = booking.id;
  const hasOrder = !!booking.payment?.gatewayOrderId;

  usePreventRemove(hasOrder, ({data}) => setBlockedAction(data.action));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!hasOrder) {
          cancelBooking({bookingId, onlyIfHeld: true});
        }
      }),
    [navigation, hasOrder, cancelBooking, bookingId],
  );

  function leaveScreen(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function releaseAndLeave(): void {
    cancelBooking(
      {bookingId, onlyIfHeld: true},
      // A booking that was confirmed meanwhile proceeds to its confirmation.
      {onSuccess: ({status}) => status !== 'confirmed' && leaveScreen()},
    );
  }

  return (
    <Sheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('booking.checkout.leave.title')}
      footer={
        <>
          <Button
            label={t('booking.checkout.leave.keep')}
            isDisabled={isPending}
            onPress={leaveScreen}
          />
          <Button
            variant="danger"
            label={t('booking.checkout.leave.release')}
            isLoading={isPending}
            onPress={releaseAndLeave}
          />
        </>
      }>
      <AppText tone="soft">
        {t('booking.checkout.leave.message', {
          amount: formatRupees(booking.amount),
        })}
      </AppText>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
