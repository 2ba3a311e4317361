import {io, type Socket} from 'socket.io-client';
import type {ClientEvents, ServerEvents} from '../../domain/api/live';
import {SECOND_MS} from '../../domain/rules/time';
import {getCredentials} from './session/credentials';
import {renewCredentials} from './session/renewCredentials';

const RENEWAL_BACKOFF_MS = 5 * SECOND_MS;

interface LiveListeners {
  onSlotsChange(turfId: string): void;
  onInboxChange(): void;
}

/** How many mounted screens watch each turf. */
const watcherCounts = new Map<string, number>();
let connectedSocket: Socket<ServerEvents, ClientEvents> | null = null;

/** Opens the signed-in user's connection. Returns the function that closes it. */
export function openLiveConnection(
  apiUrl: string,
  listeners: LiveListeners,
): () => void {
  let credentials = getCredentials();
  let isOpen = true;
  let renewalCount = 0;
  let renewalTimer: ReturnType<typeof setTimeout> | undefined;
  const socket: Socket<ServerEvents, ClientEvents> = io(apiUrl, {
    transports: ['websocket'],
    auth: sendAuth => sendAuth({token: credentials.accessToken}),
  });

  async function reconnectWithFreshToken(): Promise<void> {
    credentials = await renewCredentials(credentials);
    if (isOpen) {
      socket.connect();
    }
  }

  // Socket.IO retries network failures itself. It is inactive once the server rejects the token.
  function handleInterruption(): void {
    if (isOpen && !socket.active) {
      renewalTimer = setTimeout(
        () => reconnectWithFreshToken().catch(handleInterruption),
        renewalCount * RENEWAL_BACKOFF_MS,
      );
      renewalCount += 1;
    }
  }

  socket.on('connect', () => {
    connectedSocket = socket;
    renewalCount = 0;
    // Events are not replayed, so anything watched may have changed while disconnected.
    for (const turfId of watcherCounts.keys()) {
      socket.emit('watchTurf', turfId);
      listeners.onSlotsChange(turfId);
    }
    listeners.onInboxChange();
  });
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', () => {
    connectedSocket = null;
    handleInterruption();
  });
  socket.on('slotsChanged', ({turfId}) => listeners.onSlotsChange(turfId));
  socket.on('inboxChanged', listeners.onInboxChange);

  return () => {
    isOpen = false;
    clearTimeout(renewalTimer);
    socket.disconnect();
  };
}

/** Subscribes to a turf's slot changes, across reconnects. Returns the unsubscribe function. */
export function watchTurf(turfId: string): () => void {
  watcherCounts.set(turfId, (watcherCounts.get(turfId) ?? 0) + 1);
  connectedSocket?.emit('watchTurf', turfId);
  return () => {
    const remainingCount = (watcherCounts.get(turfId) ?? 0) - 1;
    if (remainingCount > 0) {
      watcherCounts.set(turfId, remainingCount);
    } else {
      watcherCounts.delete(turfId);
      connectedSocket?.emit('unwatchTurf', turfId);
    }
  };
}
