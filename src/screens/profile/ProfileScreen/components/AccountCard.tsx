import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card/Card';
import {ListRow} from '../../../../components/List/ListRow';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {useSignOut} from '../../../../utils/hooks/Account/useSignOut';
import {useOpenPublicPage} from '../../../../utils/hooks/useOpenPublicPage';

export function AccountCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPublicPage = useOpenPublicPage();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Card className="gap-1">
      <SectionTitle title={t('account.profile.accountTitle')} />
      <ListRow
        icon={MessageQuestion}
        title={t('account.support.title')}
        onPress={() => openPublicPage('support')}
      />
      <ListRow
        icon={DocumentText}
        title={t('account.legal.terms')}
        onPress={() => openPublicPage('terms')}
      />
      <ListRow
        icon={ShieldTick}
        title={t('account.legal.privacy')}
        onPress={() => openPublicPage('privacy')}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('account.deletion.request')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ListRow
        icon={LogoutCurve}
        title={t('account.profile.signOut.action')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        onConfirm={signOut.mutate}
        title={t('account.profile.signOut.title')}
        message={t('account.profile.signOut.message')}
        confirmLabel={t('account.profile.signOut.action')}
        isLoading={signOut.isPending}
        error={signOut.error}
      />
    </Card>
  );
}
