import Bugsnag from '@bugsnag/react-native';
import {createCrashReporter} from '../../src/platform/native/crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
}));

const API_KEY = '0'.repeat(32);
const error = new Error('Render failed');

beforeEach(() => jest.clearAllMocks());

test('starts and sends nothing without a key', () => {
  createCrashReporter(undefined).reportError(error);

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('warns and sends nothing when the native client has not started', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(Bugsnag.start).mockImplementationOnce(() => {
    throw new Error('Configuration could not be loaded from native client');
  });

  createCrashReporter(API_KEY).reportError(error);

  expect(warn).toHaveBeenCalledTimes(1);
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('sends an error when there is a key', () => {
  createCrashReporter(API_KEY).reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test('identifies the user by id only, until sign-out', () => {
  const reporter = createCrashReporter(API_KEY);

  reporter.setUserId('user-1');
  reporter.setUserId(null);

  expect(jest.mocked(Bugsnag.setUser).mock.calls).toEqual([
    ['user-1'],
    [undefined],
  ]);
});
