import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSessionStore} from '../../store/sessionStore';
import {useIsOnline} from '../../utils/hooks/useIsOnline';
import {Icon} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

export function OfflineBanner(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  return (
    !isOnline && (
      <View
        role="status"
        aria-live="polite"
        className="mx-gutter mb-2 mt-1 flex-row items-center gap-2 rounded-2xl bg-warning-tint px-4 py-2">
        <Icon glyph={CloudCross} size={20} color="warning" />
        <AppText variant="label" tone="warning">
          {t('common.offline.title')}
        </AppText>
        <AppText variant="small" tone="warning" className="flex-1 text-right">
          {isSignedIn && t('common.offline.message')}
        </AppText>
      </View>
    )
  );
}
