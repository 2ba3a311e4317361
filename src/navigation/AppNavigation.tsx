import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BrandMark} from '../components/Brand/BrandMark';
import {useSessionStore} from '../store/sessionStore';
import {useTheme} from '../utils/hooks/Theme/useTheme';
import {AppStack} from './AppStack';
import {linking} from './linking';

function Splash(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <BrandMark size={96} />
    </View>
  );
}

/** `children` mount inside the container once a user is signed in and navigation is ready. */
export function AppNavigation({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const status = useSessionStore(state => state.status);
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.ground},
    }),
    [colors, isDark],
  );

  if (status === 'restoring') {
    return <Splash />;
  }
  const isSignedIn = status === 'signedIn';
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      fallback={<Splash />}
      documentTitle={{formatter: () => t('common.appName')}}
      onReady={() => setIsReady(true)}>
      <AppStack isSignedIn={isSignedIn} />
      {isSignedIn && isReady && children}
    </NavigationContainer>
  );
}
