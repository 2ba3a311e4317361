import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHoldCountdown} from '../../utils/hooks/Time/useHoldCountdown';
import {Card} from '../Card/Card';
import {ProgressBar} from '../Control/ProgressBar';
import {Icon} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

export function HoldCountdown({
  holdExpiresAt,
}: {
  holdExpiresAt: string;
}): ReactElement {
  const {t} = useTranslation();
  const {text, remainingFraction, isUrgent} = useHoldCountdown(holdExpiresAt);
  const tone = isUrgent ? 'danger' : 'ink';
  return (
    <Card className="gap-2">
      <View accessible className="flex-row items-center gap-2">
        <Icon glyph={Timer1} size={20} color={tone} />
        <AppText variant="label" className="flex-1">
          {t('booking.payment.held')}
        </AppText>
        <AppText role="timer" variant="heading" tone={tone}>
          {text}
        </AppText>
      </View>
      <ProgressBar fraction={remainingFraction} isUrgent={isUrgent} />
    </Card>
  );
}
