import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '../../../App';
import type {Role} from '../../../domain/api/account';
import type {PlatformAdapters} from '../../../src/platform/types';
import {selectRole} from '../../../src/store/sessionStore';
import {deviceStorage, userStorage} from '../../../src/store/storage';
import type {TestServer} from '../../support/server';
import {createStoredSession} from '../../support/storedSession';
import {createFakeAdapters} from './fakeAdapters';
import './network';
import './queryTimers';

beforeEach(async () => {
  // Responses and socket events from a real server arrive at times that `act` cannot enclose.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  await Promise.all([userStorage.clear(), deviceStorage.clear()]);
});

interface RenderAppOptions {
  /** Omit it to start signed out. */
  user?: {id: string};
  role?: Role;
  /** The link that launches the app, without `pitchlight://`. */
  path?: string;
  adapters?: Partial<PlatformAdapters>;
}

function launchApp(adapters: PlatformAdapters, path: string | undefined) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path === undefined ? null : `pitchlight://${path}`);
  render(<App adapters={adapters} />);
}

/** Renders the whole app on a new phone with fake adapters, against `server`. */
export async function renderApp(
  server: TestServer,
  {user, role = 'player', path, adapters: overrides}: RenderAppOptions = {},
) {
  const fakeAdapters = createFakeAdapters(server.url);
  const adapters = {...fakeAdapters, ...overrides};
  if (user) {
    await adapters.secrets.writeSecret(await createStoredSession(server, user));
    await selectRole(role);
  }
  launchApp(adapters, path);
  return {
    ...fakeAdapters,
    /** Kills the app and launches it again with what it had stored. */
    restartApp(launchPath?: string) {
      screen.unmount();
      launchApp(adapters, launchPath);
    },
  };
}
