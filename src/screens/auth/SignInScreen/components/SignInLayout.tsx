import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View, type ScrollView} from 'react-native';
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
  const scrollRef = useRef<ScrollView>(null);

  // The input is at the end of the content, which the keyboard pushes out of view on a small phone.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      scrollRef={scrollRef}
      backdrop={<LightBeams height={460} />}
      footer={footer}>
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
