import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';
import {secrets} from '../../src/platform/native/secrets';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  };
  return jest.requireActual('react-native-keychain');
});

const {
  getGenericPasswordForOptions: readItem,
  setGenericPasswordForOptions: writeItem,
} = NativeModules.RNKeychainManager;

beforeEach(() => secrets.writeSecret('earlier tokens'));

test('reads the stored value', async () => {
  readItem.mockResolvedValue({username: 'session', password: 'tokens'});

  expect(await secrets.readSecret()).toBe('tokens');
});

test('ignores an item left by an earlier install', async () => {
  readItem.mockResolvedValue({username: 'session', password: 'tokens'});

  await createAsyncStorage('install').clear();

  expect(await secrets.readSecret()).toBeNull();
});

test('reads null from an empty keychain', async () => {
  readItem.mockResolvedValue(false);

  expect(await secrets.readSecret()).toBeNull();
});

test('reads null when the item cannot be decrypted', async () => {
  readItem.mockRejectedValue(new Error('Decryption failed'));

  expect(await secrets.readSecret()).toBeNull();
});

test('stores the value so that it cannot move to another device', async () => {
  await secrets.writeSecret('tokens');

  expect(writeItem).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'session',
    'tokens',
  );
});
