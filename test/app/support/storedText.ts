import {waitFor} from '@testing-library/react-native';
import {deviceStorage, userStorage} from '../../../src/store/storage';

/** Everything that the app has written to AsyncStorage. */
export async function readStoredText() {
  const entries = await Promise.all(
    [userStorage, deviceStorage].map(async storage =>
      storage.getMany(await storage.getAllKeys()),
    ),
  );
  return entries.flatMap(Object.values).join('\n');
}

export function waitForStoredText(text: string) {
  return waitFor(async () => expect(await readStoredText()).toContain(text));
}
