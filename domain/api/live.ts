// The Socket.IO contract. A client connects over WebSocket with `auth: {token: <accessToken>}`.

export interface SlotsChangedEvent {
  turfId: string;
  /** The day whose grid changed. */
  date: string;
}

export interface ServerEvents {
  slotsChanged(event: SlotsChangedEvent): void;
  /** Sent to a user's own connections when a notification is stored for them. */
  inboxChanged(): void;
}

export interface ClientEvents {
  watchTurf(turfId: string): void;
  unwatchTurf(turfId: string): void;
}
