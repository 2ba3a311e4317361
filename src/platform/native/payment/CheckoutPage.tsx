import {type ReactElement, useRef, useState} from 'react';
import {ActivityIndicator, Pressable, Text, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {openExternalUrl} from '../../links';
import type {PaymentSheetProps} from '../../types';
import {classifyNavigation} from './checkoutNavigation';

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** The gateway's hosted page. It stays mounted while a UPI app is in front, and reports the outcome itself. */
export function CheckoutPage({
  labels,
  onClose,
  ...order
}: PaymentSheetProps): ReactElement {
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const [isUpiAppMissing, setIsUpiAppMissing] = useState(false);
  const hasReturnedRef = useRef(false);
  const markFailed = (): void => setLoadStatus('failed');

  function closeIfReturned({url}: {url: string}): void {
    const isReturn = classifyNavigation(url, order).action === 'return';
    if (isReturn && !hasReturnedRef.current) {
      hasReturnedRef.current = true;
      onClose();
    }
  }

  function shouldLoadRequest({url}: {url: string}): boolean {
    closeIfReturned({url});
    const navigation = classifyNavigation(url, order);
    if (navigation.action === 'openUpiApp') {
      void openExternalUrl(navigation.appUrl).then(isOpened =>
        setIsUpiAppMissing(!isOpened),
      );
    }
    return navigation.action === 'load';
  }

  if (loadStatus === 'failed') {
    return (
      <View className="flex-1 items-center justify-center gap-4 px-gutter">
        <Text
          role="alert"
          className="text-center font-regular text-base text-ink">
          {labels.loadError}
        </Text>
        <Pressable
          role="button"
          className="min-h-12 justify-center rounded-full bg-ink px-8 active:opacity-70"
          onPress={() => setLoadStatus('loading')}>
          <Text className="font-semibold text-base text-on-ink">
            {labels.retry}
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <View className="flex-1">
      {isUpiAppMissing && (
        <Text
          role="alert"
          className="bg-warning-tint px-gutter py-3 font-medium text-sm text-warning">
          {labels.noUpiApp}
        </Text>
      )}
      <WebView
        source={{uri: order.checkoutUrl}}
        // A URL outside this list would go to `Linking` without passing shouldLoadRequest.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={shouldLoadRequest}
        // Android skips shouldLoadRequest for a form POST.
        onNavigationStateChange={closeIfReturned}
        // Android also emits this event for its own error page.
        onLoad={() =>
          setLoadStatus(status => (status === 'failed' ? status : 'loaded'))
        }
        onError={markFailed}
        onHttpError={({nativeEvent}) => {
          // A 4xx page is the gateway's own explanation, such as an expired order.
          if (nativeEvent.statusCode >= 500) {
            markFailed();
          }
        }}
        onRenderProcessGone={markFailed}
        onContentProcessDidTerminate={markFailed}
      />
      {loadStatus === 'loading' && (
        <View className="absolute inset-0 items-center justify-center bg-surface">
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={labels.title}
            size="large"
            className="text-ink"
          />
        </View>
      )}
    </View>
  );
}
