// Unsaved turf edits, which survive a reload or a killed app.
import {v4 as createUuid} from 'uuid';
import type {EditorStep, TurfEdit} from '../models/turfEditor';
import {userStorage} from './storage';

const NEW_TURF_ID_KEY = 'newTurfId';

export interface StoredTurfEdit extends TurfEdit {
  /** The step reached in a new turf's first pass, or null once the pass is over. */
  guidedStep: EditorStep | null;
}

const getEditKey = (turfId: string): string => `turfEdit:${turfId}`;

/** The id of the turf being added. It stays the same until it is among `savedIds`, so creation is safe to retry. */
export async function reserveNewTurfId(savedIds: string[]): Promise<string> {
  const reservedId = await userStorage.getItem(NEW_TURF_ID_KEY);
  if (reservedId !== null && !savedIds.includes(reservedId)) {
    return reservedId;
  }
  const turfId = createUuid();
  await userStorage.setItem(NEW_TURF_ID_KEY, turfId);
  return turfId;
}

/** Call it once the turf is saved: after a restart, `savedIds` comes from a cache that may not list it yet. */
export function releaseNewTurfId(): Promise<void> {
  return userStorage.removeItem(NEW_TURF_ID_KEY);
}

export async function readTurfEdit(
  turfId: string,
): Promise<StoredTurfEdit | null> {
  const json = await userStorage.getItem(getEditKey(turfId));
  return json === null ? null : JSON.parse(json);
}

export function writeTurfEdit(
  turfId: string,
  edit: StoredTurfEdit,
): Promise<void> {
  return userStorage.setItem(getEditKey(turfId), JSON.stringify(edit));
}

export function deleteTurfEdit(turfId: string): Promise<void> {
  return userStorage.removeItem(getEditKey(turfId));
}
