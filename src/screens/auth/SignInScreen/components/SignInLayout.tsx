import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BrandMark} from '../../../../components/Brand/BrandMark';
import {LightBeams} from '../../../../components/Brand/LightBeams';
import {Screen} from '../../../../components/Screen/Screen';
import {AppText} from '../../../../components/Text/AppText';
import {PitchHero} from './PitchHero';

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  subtitle,
  footer,
  children,
}: SignInLayoutProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen backdrop={<LightBeams height={460} />} footer={footer}>
      <View className="flex-row items-center gap-3 pt-4">
        <BrandMark size={44} />
        <AppText aria-hidden variant="heading">
          {t('common.appName')}
        </AppText>
      </View>
      <View className="grow">
        <PitchHero />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText tone="soft">{subtitle}</AppText>
      </View>
      {children}
    </Screen>
  );
}
