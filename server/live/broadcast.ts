import type {SlotsChangedEvent} from '../../domain/api/live';
import {getGridDayStart} from '../../domain/rules/slots';
import {DAY_MS, toIstDate} from '../../domain/rules/time';
import type {Database} from '../db/database';
import type {Job} from '../jobs/job';
import {findTurf} from '../turfs/queries';
import {getLastSequence, listLiveEvents, type LiveEvent} from './queries';
import {
  getSessionRoom,
  getTurfRoom,
  getUserRoom,
  type SocketServer,
} from './socketServer';

/** The delay for changes that another process commits. */
const POLL_INTERVAL_MS = 200;

/** Each changed turf and day, once. */
function listChangedGrids(
  db: Database,
  events: LiveEvent[],
): SlotsChangedEvent[] {
  const grids = new Map<string, SlotsChangedEvent>();
  for (const event of events) {
    const turf = event.turfId && findTurf(db, event.turfId);
    if (!turf) {
      continue;
    }
    const lastDayStart = getGridDayStart(turf, event.end - 1);
    for (
      let dayStart = getGridDayStart(turf, event.start);
      dayStart <= lastDayStart;
      dayStart += DAY_MS
    ) {
      grids.set(`${turf.id}:${dayStart}`, {
        turfId: turf.id,
        date: toIstDate(dayStart),
      });
    }
  }
  return [...grids.values()];
}

function broadcastEvents(
  db: Database,
  socketServer: SocketServer,
  events: LiveEvent[],
): void {
  for (const {endedSessionId} of events) {
    if (endedSessionId) {
      socketServer.in(getSessionRoom(endedSessionId)).disconnectSockets(true);
    }
  }
  const {rooms} = socketServer.sockets.adapter;
  const watchedEvents = events.filter(
    ({turfId}) => turfId && rooms.has(getTurfRoom(turfId)),
  );
  for (const grid of listChangedGrids(db, watchedEvents)) {
    socketServer.to(getTurfRoom(grid.turfId)).emit('slotsChanged', grid);
  }
  for (const userId of new Set(events.map(event => event.userId))) {
    if (userId) {
      socketServer.to(getUserRoom(userId)).emit('inboxChanged');
    }
  }
}

/** The job that forwards the database's change feed to this process's sockets. */
export function createBroadcastJob(
  db: Database,
  socketServer: SocketServer,
): Job {
  let lastSequence = getLastSequence(db);
  return {
    name: 'broadcast',
    intervalMs: POLL_INTERVAL_MS,
    runsAfterCommit: true,
    runStep() {
      const events = listLiveEvents(db, lastSequence);
      lastSequence = events.at(-1)?.sequence ?? lastSequence;
      broadcastEvents(db, socketServer, events);
      return events.length;
    },
  };
}
