import {spawnSync} from 'node:child_process';
import {parseReleaseApiUrl} from '../../src/platform/native/releaseApiUrl';

function runBuildCheck(apiUrl: string) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/native/checkReleaseApiUrl.ts'],
    {
      env: {...process.env, API_URL: apiUrl},
      encoding: 'utf8',
    },
  );
}

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('normalizes %j to %s', (value, expected) => {
  expect(parseReleaseApiUrl(value)).toBe(expected);
});

test.each([
  undefined,
  '',
  'https://',
  'api.example.com',
  'http://api.example.com',
  'http://localhost:4110',
])('rejects %j', value => {
  expect(() => parseReleaseApiUrl(value)).toThrow(
    'API_URL must be an https URL',
  );
});

test('the release build check fails for an http URL', () => {
  expect(runBuildCheck('http://api.example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('error: API_URL must be an https URL'),
  });
});

test('the release build check passes for an https URL', () => {
  expect(runBuildCheck('https://api.example.com').status).toBe(0);
});
