import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OfflineBanner} from '../Notice/OfflineBanner';
import {ScreenHeader} from './ScreenHeader';
import {useBottomClearance} from './useBottomClearance';
import {useRefreshControl} from './useRefreshControl';
import {LAYOUT} from '../../constants/theme';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  headerRight?: ReactNode;
  /** Replaces the standard header, and must pad the top safe area itself. */
  header?: ReactNode;
  /** Drawn behind everything, such as `LightBeams`. */
  backdrop?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a list or a map. The children then get no padding. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  title,
  headerRight,
  header,
  backdrop,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View role="main" className="flex-1 bg-ground">
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}>
        {header ?? (
          <View style={{paddingTop: insets.top}}>
            {title !== undefined && (
              <ScreenHeader title={title} trailing={headerRight} />
            )}
          </View>
        )}
        <OfflineBanner />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}>
            <View
              className="grow gap-4 px-gutter pt-1"
              style={{
                paddingBottom: footer ? LAYOUT.bottomPadding : bottomClearance,
              }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && (
          <View
            className="gap-2 rounded-t-card border border-b-0 border-line bg-surface px-gutter pt-4"
            style={{paddingBottom: bottomClearance}}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollContent: {flexGrow: 1},
});
