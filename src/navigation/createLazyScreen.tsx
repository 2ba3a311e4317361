import type {ComponentType, ReactElement} from 'react';
import {PendingScreen} from '../components/Screen/PendingScreen';
import {
  preloadComponent,
  useLazyComponent,
} from '../utils/hooks/useLazyComponent';

/** A screen that loads its code on demand, with a loading state and an error state. */
export function createLazyScreen<Props extends object>(
  name: string,
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & {preloadCode(): void} {
  function LazyScreen(props: Props): ReactElement {
    const {
      data: LoadedScreen,
      error,
      refetch,
    } = useLazyComponent(name, importScreen);
    if (LoadedScreen) {
      return <LoadedScreen {...props} />;
    }
    return <PendingScreen title="" query={{error, refetch}} />;
  }
  LazyScreen.preloadCode = (): void => preloadComponent(name, importScreen);
  return LazyScreen;
}
