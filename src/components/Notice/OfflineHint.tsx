import type {ReactNode} from 'react';
import {useIsOnline} from '../../utils/hooks/useIsOnline';
import {AppText} from '../Text/AppText';

/** Says why the controls beside it are disabled. Renders nothing while online. */
export function OfflineHint({message}: {message: string}): ReactNode {
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <AppText variant="small" tone="warning" className="text-center">
        {message}
      </AppText>
    )
  );
}
