import {useNavigation} from '@react-navigation/native';
import EmptyWalletChange from 'iconsax-react-nativejs/dist/esm/EmptyWalletChange';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {isBooked} from '../../../../../domain/rules/booking';
import {formatRupees} from '../../../../../domain/rules/format';
import {summariseRefunds} from '../../../../../domain/rules/refunds';
import {Badge} from '../../../../components/Badge/Badge';
import {Card} from '../../../../components/Card/Card';
import {Photo} from '../../../../components/Photo/Photo';
import {Stars} from '../../../../components/Rating/Stars';
import {AppText} from '../../../../components/Text/AppText';
import {isHoldState, STATE_APPEARANCES} from '../../bookingStates';
import {GameTime} from '../../components/GameTime';
import {ResumeHoldButton} from '../../components/ResumeHoldButton';
import {useBookingState} from '../../hooks/useBookingState';
import {BookingCardActions} from './BookingCardActions';
import {HoldTimer} from './HoldTimer';

const REFUND_TONES = {
  pending: 'violet',
  processed: 'success',
  failed: 'warning',
} as const;

interface BookingCardProps {
  booking: Booking;
  onBookAgain(booking: Booking): void;
}

function GameRow({booking}: {booking: Booking}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Photo
        uri={booking.turf.coverPhotoUrl}
        className="h-16 w-16 rounded-2xl"
      />
      <View className="flex-1">
        <AppText variant="cardTitle" numberOfLines={1}>
          {booking.turf.name}
        </AppText>
        <GameTime range={booking} />
        <View className="flex-row gap-2">
          <AppText
            variant="small"
            tone="soft"
            numberOfLines={1}
            className="shrink">
            {`${booking.sportLabel} · ${booking.pitchName}`}
          </AppText>
          <AppText variant="small" tone="violet">
            {formatRupees(booking.amount)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function BookingCard({
  booking,
  onBookAgain,
}: BookingCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const state = useBookingState(booking);
  const refund = summariseRefunds(booking.refunds);
  const {icon, tone} = STATE_APPEARANCES[state];
  const isHold = isHoldState(state);

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId: booking.id})
        }
        className="gap-3 active:opacity-70">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge
            label={t(`organiser.states.${state}`)}
            tone={tone}
            icon={isHold ? undefined : icon}
          />
          {isHold && <HoldTimer holdExpiresAt={booking.holdExpiresAt} />}
          {isBooked(booking.status) && (
            <AppText
              variant="subheading"
              tone={state === 'confirmed' ? 'ink' : 'soft'}
              className="tracking-[1px]">
              {booking.code}
            </AppText>
          )}
        </View>
        <GameRow booking={booking} />
        {state === 'expired' &&
          !!booking.payment?.gatewayOrderId &&
          !refund && (
            <AppText variant="small" tone="violet">
              {t('organiser.detail.notices.expiredWithOrder')}
            </AppText>
          )}
        {booking.pendingMove && (
          <Badge
            tone="warning"
            icon={Timer1}
            label={t('organiser.bookings.pendingMove')}
          />
        )}
        {refund && (
          <Badge
            tone={REFUND_TONES[refund.status]}
            icon={EmptyWalletChange}
            label={t(`organiser.bookings.refund.${refund.status}`, {
              amount: formatRupees(refund.amount),
            })}
          />
        )}
        {booking.review && (
          <View className="flex-row items-center gap-2">
            <AppText variant="small" tone="soft">
              {t('organiser.detail.yourReview')}
            </AppText>
            <Stars value={booking.review.stars} />
          </View>
        )}
      </Pressable>
      {isHold ? (
        <ResumeHoldButton isCompact bookingId={booking.id} state={state} />
      ) : (
        <BookingCardActions
          booking={booking}
          state={state}
          onBookAgain={() => onBookAgain(booking)}
        />
      )}
    </Card>
  );
}
