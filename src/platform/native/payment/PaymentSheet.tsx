import type {ReactElement} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import type {PaymentSheetProps} from '../../types';
import {CheckoutPage} from './CheckoutPage';

export function PaymentSheet(props: PaymentSheetProps): ReactElement {
  const {labels, onClose} = props;

  return (
    <Modal animationType="slide" onRequestClose={onClose}>
      {/* A modal is a separate native window with its own insets. */}
      <SafeAreaProvider>
        <View className="flex-1 bg-surface">
          {/* WKWebView avoids the keyboard by itself. */}
          <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            style={styles.fill}>
            <SafeAreaView style={styles.fill}>
              <View className="flex-row items-center gap-3 border-b border-line px-gutter py-2">
                <Text
                  role="heading"
                  className="flex-1 font-bold text-base text-ink">
                  {labels.title}
                </Text>
                <Pressable
                  role="button"
                  className="min-h-11 justify-center rounded-full bg-muted px-4 active:opacity-70"
                  onPress={onClose}>
                  <Text className="font-semibold text-sm text-ink">
                    {labels.close}
                  </Text>
                </Pressable>
              </View>
              <CheckoutPage {...props} />
            </SafeAreaView>
          </KeyboardAvoidingView>
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
