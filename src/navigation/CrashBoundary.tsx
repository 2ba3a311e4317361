import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {refetchAllQueries} from '../services/cache/refetchQueries';
import {useAdapters} from '../utils/hooks/useAdapters';
import {Screen} from '../components/Screen/Screen';
import {EmptyState} from '../components/State/EmptyState';

interface CrashScreenProps {
  /** Set it inside a navigator, where the header's back button leaves the failed screen. */
  hasHeader?: boolean;
}

function CrashScreen({hasHeader}: CrashScreenProps): ReactElement {
  const {t} = useTranslation();
  const {resetBoundary} = useErrorBoundary();
  const [isRecovering, setIsRecovering] = useState(false);

  // Cached data that caused the error would cause it again.
  async function recoverScreen(): Promise<void> {
    setIsRecovering(true);
    await refetchAllQueries();
    resetBoundary();
  }

  return (
    <Screen title={hasHeader ? t('common.appName') : undefined}>
      <View className="grow justify-center">
        <EmptyState
          isError
          icon={Danger}
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{
            label: t('errors.crash.recover'),
            isLoading: isRecovering,
            onPress: recoverScreen,
          }}
        />
      </View>
    </Screen>
  );
}

/** Reports a render error and offers to mount `children` again. */
export function CrashBoundary({
  children,
  hasHeader,
}: CrashScreenProps & {children: ReactNode}): ReactElement {
  const {crashReporter} = useAdapters();
  return (
    <ErrorBoundary
      fallback={<CrashScreen hasHeader={hasHeader} />}
      onError={error =>
        crashReporter.reportError(
          error instanceof Error ? error : new Error(String(error)),
        )
      }>
      {children}
    </ErrorBoundary>
  );
}
