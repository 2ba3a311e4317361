import {useNavigation} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';

/** To ask before leaving, use `usePreventRemove`: it also covers gestures and Android's back button. */
export const BackButton = memo(function BackButtonContent(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // A link received during sign-in opens with no screen under it.
  const leaveScreen = (): void =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({routes: [{name: 'Tabs'}]});
  return (
    <IconButton
      icon={ArrowLeft2}
      label={t('common.back')}
      onPress={leaveScreen}
    />
  );
});
