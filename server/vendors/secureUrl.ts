import * as z from 'zod';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) {
    return false;
  }
  const {protocol, hostname} = new URL(text);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK_HOST_PATTERN.test(hostname))
  );
}

export const secureUrlSchema = z.string('is required').refine(isSecureUrl, {
  message: 'must be an https URL, or an http URL on loopback',
  abort: true,
});
