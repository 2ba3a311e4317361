/** Below the app's 15 s timeout, so that the app receives a specific error. */
export const VENDOR_TIMEOUT_MS = 8000;
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];

export interface VendorEndpoint {
  url: string;
  key: string;
}

export class VendorStatusError extends Error {
  constructor(readonly responseStatus: number) {
    super(`Vendor responded with HTTP status ${responseStatus}`);
  }
}

/** Whether `fetch` failed before it had a connection, so that the vendor received nothing. */
export function isConnectError(error: unknown): boolean {
  const {cause} = error as {cause?: NodeJS.ErrnoException};
  return CONNECT_ERROR_CODES.includes(cause?.code ?? '');
}

/** Sends a POST when `body` is given and a GET otherwise. Returns the text of a 2xx response. */
export async function sendVendorRequest(
  {url, key}: VendorEndpoint,
  {body, idempotencyKey}: {body?: object; idempotencyKey?: string} = {},
): Promise<string> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${key}`,
      ...(body && {'Content-Type': 'application/json'}),
      ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new VendorStatusError(response.status);
  }
  return text;
}
