import type {SecretStore} from '../types';

const STORAGE_KEY = 'pitchlight.tokens';

export const secrets: SecretStore = {
  readSecret: async () => localStorage.getItem(STORAGE_KEY),
  writeSecret: async value => localStorage.setItem(STORAGE_KEY, value),
  deleteSecret: async () => localStorage.removeItem(STORAGE_KEY),
};
