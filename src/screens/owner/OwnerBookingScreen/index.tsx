import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {Screen} from '../../../components/Screen/Screen';
import {QueryView} from '../../../components/State/QueryView';
import type {StackScreenProps} from '../../../models/navigation';
import {useOwnerBooking} from '../../../utils/hooks/Owner/useOwnerBooking';
import {useIsOnline} from '../../../utils/hooks/useIsOnline';
import {BookingSummary} from './components/BookingSummary';
import {RefundSheet} from './components/RefundSheet';

export function OwnerBookingScreen({
  route,
}: StackScreenProps<'OwnerBooking'>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useOwnerBooking(route.params.bookingId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCancellable = query.data?.status === 'confirmed';
  return (
    <Screen
      title={t('calendar.booking.title')}
      onRefresh={query.refetch}
      footer={
        isCancellable && (
          <Button
            label={t('calendar.refund.open')}
            variant="danger"
            isDisabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }>
      <QueryView query={query}>
        {booking => (
          <>
            <BookingSummary booking={booking} />
            <RefundSheet
              booking={booking}
              isOpen={isSheetOpen && isCancellable}
              onClose={() => setIsSheetOpen(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
