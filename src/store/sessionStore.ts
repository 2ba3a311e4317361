import {create} from 'zustand';
import type {Role} from '../../domain/api/account';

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
