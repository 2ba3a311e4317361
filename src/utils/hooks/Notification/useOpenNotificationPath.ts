import {useLinkTo} from '@react-navigation/native';
import {useCallback} from 'react';
import {selectRole} from '../../../store/sessionStore';
import {PAYOUTS_PATH} from '../../helpers/notificationPath';

export function useOpenNotificationPath(): (path: string) => void {
  const linkTo = useLinkTo();
  return useCallback(
    async path => {
      // Payouts is a tab of the owner role. The other screens open in either role.
      if (path === PAYOUTS_PATH) {
        await selectRole('owner');
      }
      linkTo(path);
    },
    [linkTo],
  );
}
