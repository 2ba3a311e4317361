import {create} from 'zustand';
import type {Role} from '../../domain/api/account';
import {userStorage} from './storage';

const ROLE_KEY = 'role';

export interface SessionState {
  /** `needsName`: the code was accepted, but the account has no name yet. */
  status: 'restoring' | 'signedOut' | 'needsName' | 'signedIn';
  userId: string | null;
  /** The role whose screens are shown. The account may hold both. */
  role: Role;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  userId: null,
  role: 'player',
}));

export async function selectRole(role: Role): Promise<void> {
  await userStorage.setItem(ROLE_KEY, role);
  useSessionStore.setState({role});
}

export async function readStoredRole(): Promise<Role> {
  return (await userStorage.getItem(ROLE_KEY)) === 'owner' ? 'owner' : 'player';
}
