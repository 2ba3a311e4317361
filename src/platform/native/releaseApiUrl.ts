const HTTPS_URL_PATTERN = /^https:\/\/[a-z\d.-]+(:\d+)?(\/[^\s?#]*)?$/i;

/** Returns the `API_URL` setting without a trailing slash. Throws unless it is an https URL. */
export function parseReleaseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim() ?? '';
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an https URL in a release build, got "${apiUrl}". Set it in .env.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
