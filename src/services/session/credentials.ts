import type {Tokens} from '../../../domain/api/auth';
import {ApiError} from '../../models/ApiError';
import type {SecretStore} from '../../platform/types';

export interface Credentials extends Tokens {
  userId: string;
  /** When the tokens were received, on the server's clock. */
  issuedAt: number;
}

let secretStore: SecretStore;
let currentCredentials: Credentials | null = null;

export function setSecretStore(store: SecretStore): void {
  secretStore = store;
}

export function getCredentials(): Credentials {
  if (!currentCredentials) {
    throw new ApiError('unauthenticated', 'No user is signed in');
  }
  return currentCredentials;
}

export function setCredentials(credentials: Credentials | null): void {
  currentCredentials = credentials;
}

export function assertCurrentUser(userId: string): void {
  if (getCredentials().userId !== userId) {
    throw new ApiError('unauthenticated', 'Another user is signed in');
  }
}

export async function readStoredCredentials(): Promise<Credentials | null> {
  const secret = await secretStore.readSecret();
  return secret === null ? null : JSON.parse(secret);
}

export function storeCredentials(credentials: Credentials): Promise<void> {
  return secretStore.writeSecret(JSON.stringify(credentials));
}

export function deleteStoredCredentials(): Promise<void> {
  return secretStore.deleteSecret();
}
