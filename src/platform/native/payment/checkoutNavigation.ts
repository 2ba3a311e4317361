/** Keep equal to LSApplicationQueriesSchemes in Info.plist and the queries in AndroidManifest.xml. */
export const UPI_SCHEMES = [
  'upi',
  'tez',
  'gpay',
  'phonepe',
  'paytmmp',
  'bhim',
  'credpay',
];

/** Card authentication frames load about:blank and blob: documents. */
const PAGE_SCHEMES = ['https', 'about', 'blob'];

type CheckoutNavigation =
  | {action: 'load' | 'return' | 'refuse'}
  | {action: 'openUpiApp'; appUrl: string};

function getScheme(url: string): string {
  return /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase() ?? '';
}

function getOrigin(url: string): string {
  return url.replace(/^(https?:\/\/[^/?#]+).*/, '$1');
}

function stripQuery(url: string): string {
  return url.replace(/\/?([?#].*)?$/, '');
}

/**
 * Returns the data URI of an Android intent: URL, which `Linking` cannot parse. The forms are
 * `intent://pay?…#Intent;scheme=upi;end` and `intent:upi://pay?…#Intent;end`.
 */
function unwrapIntentUrl(url: string): string {
  const [data = '', fields = ''] = url.slice('intent:'.length).split('#Intent');
  const scheme = /;scheme=([^;]+);/.exec(fields)?.[1];
  return scheme && data.startsWith('//') ? `${scheme}:${data}` : data;
}

/** Decides what the payment sheet does when the checkout page navigates to `url`. */
export function classifyNavigation(
  url: string,
  order: {checkoutUrl: string; returnUrl: string},
): CheckoutNavigation {
  if (stripQuery(url) === stripQuery(order.returnUrl)) {
    return {action: 'return'};
  }
  const scheme = getScheme(url);
  // The server accepts an http checkoutUrl only on loopback.
  const isGatewayOrigin = getOrigin(url) === getOrigin(order.checkoutUrl);
  if (PAGE_SCHEMES.includes(scheme) || isGatewayOrigin) {
    return {action: 'load'};
  }
  const appUrl = scheme === 'intent' ? unwrapIntentUrl(url) : url;
  return UPI_SCHEMES.includes(getScheme(appUrl))
    ? {action: 'openUpiApp', appUrl}
    : {action: 'refuse'};
}
