import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../domain/rules/limits';
import {useSecondsUntil} from '../../utils/hooks/Time/useSecondsUntil';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

const HOLD_SECONDS = LIMITS.holdMinutes * 60;
const URGENT_SECONDS = 60;

export function HoldCountdown({
  holdExpiresAt,
}: {
  holdExpiresAt: string;
}): ReactElement {
  const {t} = useTranslation();
  // The estimate of the server's clock lags by the network's latency.
  const seconds = Math.min(
    useSecondsUntil(Date.parse(holdExpiresAt)),
    HOLD_SECONDS,
  );
  const isUrgent = seconds <= URGENT_SECONDS;
  const tone = isUrgent ? 'danger' : 'ink';
  return (
    <Card className="gap-2">
      <View accessible className="flex-row items-center gap-2">
        <Icon glyph={Timer1} size={20} color={tone} />
        <AppText variant="label" className="flex-1">
          {t('booking.payment.held')}
        </AppText>
        <AppText role="timer" variant="heading" tone={tone}>
          {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
        </AppText>
      </View>
      <View className="h-1.5 rounded-full bg-muted">
        <View
          className={`h-full rounded-full ${isUrgent ? 'bg-danger' : 'bg-lime'}`}
          style={{width: `${(100 * seconds) / HOLD_SECONDS}%`}}
        />
      </View>
    </Card>
  );
}
