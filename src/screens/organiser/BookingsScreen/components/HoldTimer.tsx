import type {ReactElement} from 'react';
import {AppText} from '../../../../components/Text/AppText';
import {useHoldCountdown} from '../../../../utils/hooks/Time/useHoldCountdown';

export function HoldTimer({
  holdExpiresAt,
}: {
  holdExpiresAt: string;
}): ReactElement {
  const {text, isUrgent} = useHoldCountdown(holdExpiresAt);
  return (
    <AppText
      role="timer"
      variant="subheading"
      tone={isUrgent ? 'danger' : 'ink'}>
      {text}
    </AppText>
  );
}
