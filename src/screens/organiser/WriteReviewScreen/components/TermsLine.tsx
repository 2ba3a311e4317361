import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../../components/Text/AppText';
import {useOpenPublicPage} from '../../../../utils/hooks/useOpenPublicPage';

export function TermsLine(): ReactElement {
  const {t} = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <Pressable
      role="button"
      onPress={() => openPublicPage('terms')}
      className="min-h-11 justify-center active:opacity-70">
      <AppText variant="small" tone="soft" className="text-center">
        {t('organiser.review.consent')}{' '}
        <AppText variant="small" className="underline">
          {t('organiser.review.terms')}
        </AppText>
      </AppText>
    </Pressable>
  );
}
