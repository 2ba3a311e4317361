import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {isBooked} from '../../../../../domain/rules/booking';
import {BookingTicket} from '../../../../components/Booking/BookingTicket';
import {HoldCountdown} from '../../../../components/Booking/HoldCountdown';
import {ReminderPicker} from '../../../../components/Booking/ReminderPicker';
import {Button} from '../../../../components/Button/Button';
import {Card} from '../../../../components/Card/Card';
import {StarGlyph} from '../../../../components/Icon/glyphs';
import {OfflineHint} from '../../../../components/Notice/OfflineHint';
import {Screen} from '../../../../components/Screen/Screen';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {ContactButtons} from '../../../../components/Turf/ContactButtons';
import {refetchActiveQueries} from '../../../../services/cache/refetchQueries';
import {useReminderSetting} from '../../../../utils/hooks/Booking/useReminderSetting';
import {useHasPassed} from '../../../../utils/hooks/Time/useHasPassed';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {isHoldState, STATE_APPEARANCES} from '../../bookingStates';
import {RepeatTimes} from '../../components/RepeatTimes';
import {ResumeHoldButton} from '../../components/ResumeHoldButton';
import {useBookingState} from '../../hooks/useBookingState';
import {ChangeOptions} from './ChangeOptions';
import {OwnReview} from './OwnReview';
import {PaymentHistoryCard} from './PaymentHistoryCard';
import {SplitCard} from './SplitCard';
import {StatusNotice} from './StatusNotice';

export function BookingPage({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const state = useBookingState(booking);
  const reminderSetting = useReminderSetting(booking);
  const hasStarted = useHasPassed(Date.parse(booking.start));
  const isHold = isHoldState(state);
  const isRefundFirst = !isBooked(booking.status);
  const bookingId = booking.id;

  const scrollRef = useRef<ScrollView>(null);
  // The ticket and its notice announce a new state.
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0});
  }, [state, booking.start]);

  function renderMainAction(): ReactNode {
    if (isHold) {
      return (
        <>
          <ResumeHoldButton bookingId={bookingId} state={state} />
          <OfflineHint message={t('booking.payment.offline')} />
        </>
      );
    }
    if (state === 'completed' && !booking.review) {
      return (
        <>
          <Button
            icon={StarGlyph}
            label={t('organiser.detail.rate')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('WriteReview', {bookingId})}
          />
          <OfflineHint message={t('organiser.review.offline')} />
        </>
      );
    }
    return state === 'confirmed' && <ContactButtons turf={booking.turf} />;
  }

  return (
    <Screen
      title={t('organiser.detail.title')}
      scrollRef={scrollRef}
      onRefresh={refetchActiveQueries}
      footer={renderMainAction()}>
      {isHold && <HoldCountdown holdExpiresAt={booking.holdExpiresAt} />}
      <StatusNotice booking={booking} state={state} />
      <BookingTicket
        booking={booking}
        status={{
          label: t(`organiser.states.${state}`),
          ...STATE_APPEARANCES[state],
        }}
      />
      {isRefundFirst && <PaymentHistoryCard booking={booking} />}
      {booking.review && <OwnReview review={booking.review} />}
      {booking.confirmedAt !== null && <SplitCard booking={booking} />}
      <ChangeOptions booking={booking} state={state} />
      {state === 'confirmed' && !hasStarted && (
        <ReminderPicker setting={reminderSetting} />
      )}
      {!isHold && booking.turf.status === 'published' && (
        <Card isPadded={false} className="gap-1 px-4 pb-2 pt-4">
          <SectionTitle title={t('organiser.again.title')} />
          <RepeatTimes booking={booking} />
        </Card>
      )}
      {!isRefundFirst && <PaymentHistoryCard booking={booking} />}
      {(state === 'completed' || state === 'cancelled') && (
        <ContactButtons turf={booking.turf} />
      )}
    </Screen>
  );
}
