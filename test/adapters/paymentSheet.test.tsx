import {readFileSync} from 'node:fs';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking, Modal} from 'react-native';
import {WebView} from 'react-native-webview';
import {UPI_SCHEMES} from '../../src/platform/native/payment/checkoutNavigation';
import {PaymentSheet} from '../../src/platform/native/payment/PaymentSheet';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const CHECKOUT_URL = 'https://pay.example.com/orders/1';
const RETURN_URL = 'https://example.com/app/checkout/1';
const labels = {
  title: 'Payment',
  close: 'Close',
  loadError: 'The page did not load',
  retry: 'Retry',
  noUpiApp: 'No UPI app',
};
const onClose = jest.fn();
const openUrl = jest.mocked(Linking.openURL);

function renderSheet(checkoutUrl = CHECKOUT_URL): void {
  render(
    <PaymentSheet
      checkoutUrl={checkoutUrl}
      returnUrl={RETURN_URL}
      labels={labels}
      onClose={onClose}
    />,
  );
}

function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

/** Resolves to whether the WebView may load `url`. */
function requestNavigation(url: string): Promise<boolean> {
  return act(async () =>
    getWebView().props.onShouldStartLoadWithRequest({url}),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('navigation', () => {
  test.each([
    CHECKOUT_URL,
    'https://bank.example.com/3ds',
    'about:blank',
    `${RETURN_URL}2`,
  ])('loads %s', async url => {
    renderSheet();

    expect(await requestNavigation(url)).toBe(true);
  });

  test('loads http pages of a gateway on loopback', async () => {
    renderSheet('http://127.0.0.1:4111/checkout/1');

    expect(await requestNavigation('http://127.0.0.1:4111/pay')).toBe(true);
  });

  test.each([
    ['upi://pay?pa=turf@bank', 'upi://pay?pa=turf@bank'],
    ['phonepe://pay?pa=turf@bank', 'phonepe://pay?pa=turf@bank'],
    [
      'intent://pay?pa=turf@bank#Intent;scheme=upi;package=com.phonepe.app;end',
      'upi://pay?pa=turf@bank',
    ],
    [
      'intent:tez://upi/pay?pa=turf@bank#Intent;end',
      'tez://upi/pay?pa=turf@bank',
    ],
  ])('opens %s in a UPI app', async (url, expectedUrl) => {
    renderSheet();

    expect(await requestNavigation(url)).toBe(false);
    expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
  });

  test.each([
    'http://pay.example.com/orders/1',
    'file:///receipt.html',
    'sms:12345',
    'pitchlight://profile/deletion',
    'intent://details?id=app#Intent;scheme=market;end',
    'intent:#Intent;package=com.example;end',
  ])('refuses %s', async url => {
    renderSheet();

    expect(await requestNavigation(url)).toBe(false);
    expect(openUrl).not.toHaveBeenCalled();
  });

  test('keeps the page open with a message when there is no UPI app', async () => {
    renderSheet();
    openUrl.mockRejectedValueOnce(new Error('No Activity found'));

    await requestNavigation('upi://pay?pa=turf@bank');

    expect(screen.getByRole('alert')).toHaveTextContent(labels.noUpiApp);
    expect(getWebView()).toBeOnTheScreen();
  });

  test.each(UPI_SCHEMES)(
    'both native projects declare the %s scheme',
    scheme => {
      expect(readFileSync('ios/Pitchlight/Info.plist', 'utf8')).toContain(
        `<string>${scheme}</string>`,
      );
      expect(
        readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
      ).toContain(`android:scheme="${scheme}"`);
    },
  );
});

describe('closing', () => {
  beforeEach(() => renderSheet());

  test('does not load returnUrl', async () => {
    expect(await requestNavigation(`${RETURN_URL}?status=paid`)).toBe(false);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes once when a form posts to returnUrl', () => {
    fireEvent(getWebView(), 'navigationStateChange', {url: RETURN_URL});
    fireEvent(getWebView(), 'navigationStateChange', {url: RETURN_URL});

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the close button dismisses the sheet', () => {
    fireEvent.press(screen.getByRole('button', {name: labels.close}));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("Android's back button dismisses the sheet", () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('loading', () => {
  beforeEach(() => renderSheet());

  test('shows progress until the page has loaded', () => {
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    fireEvent(getWebView(), 'load');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test.each([
    'error',
    'httpError',
    'renderProcessGone',
    'contentProcessDidTerminate',
  ])('shows an error after the %s event', eventName => {
    fireEvent(getWebView(), eventName, {nativeEvent: {statusCode: 503}});

    expect(screen.getByRole('alert')).toHaveTextContent(labels.loadError);
  });

  test('Retry loads the checkout page again', () => {
    fireEvent(getWebView(), 'error');

    fireEvent.press(screen.getByRole('button', {name: labels.retry}));

    expect(getWebView()).toHaveProp('source', {uri: CHECKOUT_URL});
  });
});
