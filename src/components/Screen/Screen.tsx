import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OfflineBanner} from '../Notice/OfflineBanner';
import {ScreenContent, type ScreenContentProps} from './ScreenContent';
import {ScreenHeader} from './ScreenHeader';
import {useBottomPadding} from './useBottomPadding';
import {LAYOUT} from '../../constants/theme';

interface ScreenProps extends ScreenContentProps {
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
}

export function Screen({
  children,
  title,
  headerRight,
  header,
  backdrop,
  footer,
  isScrollable = true,
  ...contentProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomPadding();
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
          <ScreenContent
            {...contentProps}
            paddingBottom={footer ? LAYOUT.bottomPadding : bottomClearance}>
            {children}
          </ScreenContent>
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

const styles = StyleSheet.create({fill: {flex: 1}});
