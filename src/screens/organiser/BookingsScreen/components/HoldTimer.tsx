import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/Text/AppText';
import {useHoldCountdown} from '../../../../utils/hooks/Time/useHoldCountdown';

export function HoldTimer({
  holdExpiresAt,
}: {
  holdExpiresAt: string;
}): ReactElement {
  const {t} = useTranslation();
  const {text, isUrgent} = useHoldCountdown(holdExpiresAt);
  return (
    <AppText role="timer" variant="label" tone={isUrgent ? 'danger' : 'ink'}>
      {t('organiser.hold.timeLeft', {time: text})}
    </AppText>
  );
}
