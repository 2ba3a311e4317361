import {createHmac, timingSafeEqual} from 'node:crypto';

/** Hex HMAC-SHA256. */
export function calculateHmac(
  secret: string,
  message: string | Buffer,
): string {
  return createHmac('sha256', secret).update(message).digest('hex');
}

export function isEqualInConstantTime(
  actual: string,
  expected: string,
): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  );
}
