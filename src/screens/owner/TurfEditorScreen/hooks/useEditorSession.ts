import {useEffect, useState} from 'react';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {
  readTurfEdit,
  reserveNewTurfId,
  type StoredTurfEdit,
} from '../../../../store/turfEdits';

export interface EditorSession {
  turfId: string;
  /** What was left unsaved when the editor last closed. */
  storedEdit: StoredTurfEdit | null;
}

async function readSession(
  requestedId: string | undefined,
  turfs: OwnerTurf[],
): Promise<EditorSession> {
  const turfId =
    requestedId ?? (await reserveNewTurfId(turfs.map(({id}) => id)));
  return {turfId, storedEdit: await readTurfEdit(turfId)};
}

/** Null while loading. Without `requestedId`, the session is for a new turf. */
export function useEditorSession(
  requestedId: string | undefined,
  turfs: OwnerTurf[] | undefined,
): EditorSession | null {
  const [session, setSession] = useState<EditorSession | null>(null);
  const isLoaded =
    session !== null &&
    (requestedId === undefined || requestedId === session.turfId);
  useEffect(() => {
    if (!isLoaded && turfs) {
      void readSession(requestedId, turfs).then(setSession);
    }
  }, [isLoaded, requestedId, turfs]);
  return isLoaded ? session : null;
}
