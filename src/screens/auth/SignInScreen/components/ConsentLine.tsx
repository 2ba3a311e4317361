import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../../components/Text/AppText';
import {
  LEGAL_PAGES,
  useOpenPublicPage,
} from '../../../../utils/hooks/useOpenPublicPage';

export function ConsentLine(): ReactElement {
  const {t} = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <View className="items-center pt-1">
      <AppText variant="small" tone="soft" className="text-center">
        {t('account.signIn.phone.consent')}
      </AppText>
      {/* The negative margin keeps 44-point targets on a single line of text. */}
      <View className="-my-3 flex-row flex-wrap justify-center gap-x-4">
        {LEGAL_PAGES.map(page => (
          <Pressable
            key={page}
            role="button"
            onPress={() => openPublicPage(page)}
            className="min-h-11 justify-center active:opacity-70">
            <AppText variant="small" className="underline">
              {t(`account.legal.${page}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
