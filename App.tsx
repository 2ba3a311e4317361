import './global.css';
import './src/constants/i18n';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashBoundary} from './src/navigation/CrashBoundary';
import {ThemeProvider} from './src/components/Theme/ThemeProvider';
import {ToastHost} from './src/components/Toast/ToastHost';
import {AppNavigation} from './src/navigation/AppNavigation';
import {SignedInEffects} from './src/navigation/SignedInEffects';
import type {PlatformAdapters} from './src/platform/types';
import {ServicesProvider} from './src/utils/Providers/ServicesProvider';

export function App({adapters}: {adapters: PlatformAdapters}): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <ServicesProvider adapters={adapters}>
          <CrashBoundary>
            <AppNavigation>
              <SignedInEffects />
            </AppNavigation>
          </CrashBoundary>
          <ToastHost />
        </ServicesProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
