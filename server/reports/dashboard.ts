import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {Dashboard} from '../../domain/api/ownerReports';
import {calculateOccupancy} from '../../domain/rules/occupancy';
import {getGridDayStart} from '../../domain/rules/slots';
import {DAY_MS, WEEK_MS, getDayStart, toIstDate} from '../../domain/rules/time';
import {isActiveCounterBooking, listDayBlocks} from '../blocks/queries';
import {toBlockResponse} from '../blocks/response';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {listDayBookings} from '../ownerBookings/queries';
import {toOwnerBookingResponse} from '../ownerBookings/response';
import {getCoverPhotoUrl} from '../photos/urls';
import {listOwnedTurfs, type TurfRecord} from '../turfs/queries';
import {listDailyTakings} from './dailySalesQueries';
import {
  hasSales,
  listBookedTimes,
  listOldestUnpaidBookings,
  sumUnpaidBalances,
  sumUpcomingSales,
  type ReportFilter,
} from './queries';

const TAKINGS_DAY_COUNT = 14;
const OCCUPANCY_WEEK_COUNT = 4;
const MAX_UNPAID_BOOKINGS = 50;

interface DashboardScope {
  ownerId: string;
  now: number;
}

/** The last `dayCount` days, including today. */
function buildRecentFilter(
  {ownerId, now}: DashboardScope,
  dayCount: number,
): ReportFilter {
  const lastDay = getDayStart(now);
  return {ownerId, firstDay: lastDay - (dayCount - 1) * DAY_MS, lastDay};
}

function summariseTurf(
  {db, publicUrl}: ServerContext,
  turf: TurfRecord,
  now: number,
): Dashboard['turfs'][number] {
  const today = getGridDayStart(turf, now);
  return {
    id: turf.id,
    name: turf.name,
    status: turf.status,
    coverPhotoUrl: getCoverPhotoUrl(publicUrl, turf.photoIds[0]),
    gridDate: toIstDate(today),
    todayBookings: listDayBookings(db, turf.id, today, now).map(booking =>
      toOwnerBookingResponse(db, booking),
    ),
    todayCounterBookings: listDayBlocks(db, turf.id, today)
      .filter(isActiveCounterBooking)
      .map(toBlockResponse),
  };
}

function summariseUnpaidBalances(
  db: Database,
  turfs: TurfRecord[],
  now: number,
): Dashboard['toCollect'] {
  const todayByTurfId = Object.fromEntries(
    turfs.map(turf => [turf.id, getGridDayStart(turf, now)]),
  );
  return {
    ...sumUnpaidBalances(db, todayByTurfId),
    counterBookings: listOldestUnpaidBookings(
      db,
      todayByTurfId,
      MAX_UNPAID_BOOKINGS,
    ).map(toBlockResponse),
  };
}

function listTakings(
  db: Database,
  scope: DashboardScope,
): Dashboard['takings'] {
  const filter = buildRecentFilter(scope, TAKINGS_DAY_COUNT);
  const takings = listDailyTakings(db, filter);
  return Array.from({length: TAKINGS_DAY_COUNT}, (_, dayIndex) => {
    const dayStart = filter.firstDay + dayIndex * DAY_MS;
    const day = takings.find(({gridDay}) => gridDay === dayStart);
    return {
      date: toIstDate(dayStart),
      online: day?.online ?? 0,
      counter: day?.counter ?? 0,
    };
  });
}

/** Yields after each item, so that an owner with many turfs does not delay other requests. */
async function mapWithYields<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    await yieldToEventLoop();
  }
  return results;
}

/** An unpublished turf counts only if it had sales, so that an unused draft does not lower the ratios. */
async function listOccupancy(
  db: Database,
  {ownerId, now}: DashboardScope,
  turfs: TurfRecord[],
): Promise<Dashboard['occupancy']> {
  const weekFilters = Array.from(
    {length: OCCUPANCY_WEEK_COUNT},
    (_, weekIndex) =>
      buildRecentFilter({ownerId, now: now - weekIndex * WEEK_MS}, 7),
  );
  const bookedTimesByWeek = await mapWithYields(weekFilters, weekFilter => [
    ...listBookedTimes(db, 'online', weekFilter),
    ...listBookedTimes(db, 'counter', weekFilter),
  ]);
  const filter = buildRecentFilter({ownerId, now}, OCCUPANCY_WEEK_COUNT * 7);
  return calculateOccupancy(
    turfs.filter(
      turf => turf.status === 'published' || hasSales(db, turf.id, filter),
    ),
    bookedTimesByWeek.flat(),
    OCCUPANCY_WEEK_COUNT,
  );
}

export async function buildDashboard(
  context: ServerContext,
  ownerId: string,
): Promise<Dashboard> {
  const {db, clock} = context;
  const scope = {ownerId, now: clock.now()};
  const turfs = listOwnedTurfs(db, ownerId);
  const occupancy = await listOccupancy(db, scope, turfs);
  const turfSummaries = await mapWithYields(turfs, turf =>
    db.read(() => summariseTurf(context, turf, scope.now)),
  );
  return db.read(() => ({
    turfs: turfSummaries,
    upcoming: {
      online: sumUpcomingSales(db, 'online', scope),
      counter: sumUpcomingSales(db, 'counter', scope),
    },
    toCollect: summariseUnpaidBalances(db, turfs, scope.now),
    takings: listTakings(db, scope),
    occupancy,
  }));
}
