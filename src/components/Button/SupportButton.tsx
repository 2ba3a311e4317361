import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenPublicPage} from '../../utils/hooks/useOpenPublicPage';
import {Button} from './Button';

export function SupportButton(): ReactElement {
  const {t} = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <Button
      isCompact
      variant="tonal"
      icon={MessageQuestion}
      label={t('account.support.contact')}
      onPress={() => openPublicPage('support')}
    />
  );
}
