import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import EmptyWalletChange from 'iconsax-react-nativejs/dist/esm/EmptyWalletChange';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {sumAmounts} from '../../../../../domain/rules/price';
import {GameSummary} from '../../../../components/Booking/GameSummary';
import {Button} from '../../../../components/Button/Button';
import {Card} from '../../../../components/Card/Card';
import {Screen} from '../../../../components/Screen/Screen';
import {EmptyState} from '../../../../components/State/EmptyState';
import type {StackNavigation} from '../../../../models/navigation';
import type {PaymentPhase} from '../../../../utils/hooks/Payment/usePaymentFlow';

const OUTCOME_GLYPHS = {
  expired: Timer1,
  released: Unlock,
  checking: Clock,
  slotUnavailable: EmptyWalletChange,
  unconfirmed: EmptyWalletChange,
};

interface EndedHoldProps {
  booking: Booking;
  phase: PaymentPhase;
}

function getOutcome({
  booking,
  phase,
}: EndedHoldProps): keyof typeof OUTCOME_GLYPHS {
  if (booking.refunds.length > 0) {
    return booking.refunds.some(({reason}) => reason === 'slot_unavailable')
      ? 'slotUnavailable'
      : 'unconfirmed';
  }
  if (booking.status === 'cancelled') {
    return 'released';
  }
  return phase === 'unpaid' || phase === 'failed' ? 'expired' : 'checking';
}

export function EndedHold({booking, phase}: EndedHoldProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const outcome = getOutcome({booking, phase});
  const {turfId, sport, gridDate: date, start, end} = booking;
  return (
    <Screen
      title={t('booking.checkout.title')}
      footer={
        <Button
          label={t(
            outcome === 'checking'
              ? 'booking.checkout.chooseAgainUnpaid'
              : 'booking.checkout.chooseAgain',
          )}
          variant={outcome === 'checking' ? 'outlined' : 'filled'}
          onPress={() =>
            navigation.popTo('TurfDetail', {turfId, sport, date, start, end})
          }
        />
      }>
      <EmptyState
        icon={OUTCOME_GLYPHS[outcome]}
        title={t(`booking.checkout.outcomes.${outcome}.title`, {
          amount: formatRupees(sumAmounts(booking.refunds)),
        })}
        message={t(`booking.checkout.outcomes.${outcome}.message`)}
      />
      <Card>
        <GameSummary booking={booking} />
      </Card>
    </Screen>
  );
}
