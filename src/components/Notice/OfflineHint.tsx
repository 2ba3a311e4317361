import type {ReactNode} from 'react';
import {useIsOnline} from '../../utils/hooks/useIsOnline';
import {AppText} from '../Text/AppText';

interface OfflineHintProps {
  message: string;
  /** Layout classes only. */
  className?: string;
}

/** Explains why the controls beside it are disabled. Renders nothing while online. */
export function OfflineHint({
  message,
  className = '',
}: OfflineHintProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <AppText
        variant="small"
        tone="warning"
        className={`text-center ${className}`}>
        {message}
      </AppText>
    )
  );
}
