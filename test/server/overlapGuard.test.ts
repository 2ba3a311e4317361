// Raw SQL only: these tests show that the database rejects overlaps without the services.
import {HOUR_MS} from '../../domain/rules/time';
import {openDatabase, type Database} from '../../server/db/database';

const HOLD_EXPIRY = 1000;
let db: Database;

beforeEach(() => {
  db = openDatabase(':memory:');
  db.run("INSERT INTO turfs (id, name, created_at) VALUES ('turf', 'Turf', 0)");
  insertPitch('a');
  insertPitch('b');
});

afterEach(() => db.connection.close());

function insertPitch(pitchId: string) {
  db.run(
    "INSERT INTO pitches (turf_id, id, name, sort_index) VALUES ('turf', ?, 'Pitch', 0)",
    pitchId,
  );
}

function insertBooking(
  id: string,
  startHour: number,
  endHour: number,
  {status = 'confirmed', pitchId = 'a', now = 0} = {},
) {
  db.run(
    `INSERT INTO bookings (id, code, turf_id, pitch_id, sport, start_at, end_at, grid_day, amount, status,
                           hold_expires_at, cancel_window_hours, confirmed_at, created_at, updated_at)
     VALUES (:id, :code, 'turf', :pitchId, 'football', :start, :end, 0, 100, :status, ${HOLD_EXPIRY}, 24, 0, :now, :now)`,
    {
      id,
      code: id.padEnd(8),
      pitchId,
      start: startHour * HOUR_MS,
      end: endHour * HOUR_MS,
      status,
      now,
    },
  );
}

function insertBlock(
  id: string,
  startHour: number,
  endHour: number,
  {pitchId = 'a' as string | null, now = 0} = {},
) {
  db.run(
    `INSERT INTO blocks (id, turf_id, pitch_id, start_at, end_at, grid_day, reason, updated_at)
     VALUES (?, 'turf', ?, ?, ?, 0, 'Maintenance', ?)`,
    id,
    pitchId,
    startHour * HOUR_MS,
    endHour * HOUR_MS,
    now,
  );
}

const ROW_KINDS = [
  {
    kind: 'hold',
    table: 'bookings',
    insertRow: (id, startHour, endHour, options?) =>
      insertBooking(id, startHour, endHour, {status: 'held', ...options}),
  },
  {kind: 'booking', table: 'bookings', insertRow: insertBooking},
  {kind: 'block', table: 'blocks', insertRow: insertBlock},
];

describe.each(ROW_KINDS)('with a $kind from 19:00 to 20:30', existing => {
  beforeEach(() => existing.insertRow('first', 19, 20.5));

  test.each(ROW_KINDS)(
    'inserting an overlapping $kind is rejected',
    ({insertRow}) => {
      expect(() => insertRow('second', 20.25, 21)).toThrow('slot_taken');
    },
  );

  test.each(ROW_KINDS)(
    'updating an adjacent $kind to overlap is rejected',
    ({insertRow, table}) => {
      insertRow('second', 20.5, 21.5);
      expect(() =>
        db.run(
          `UPDATE ${table} SET start_at = start_at - 1 WHERE id = 'second'`,
        ),
      ).toThrow('slot_taken');
    },
  );

  test.each(ROW_KINDS)(
    'a $kind on another pitch is accepted',
    ({insertRow}) => {
      expect(() => insertRow('second', 19, 20.5, {pitchId: 'b'})).not.toThrow();
    },
  );

  test('confirming an overlapping expired booking is rejected', () => {
    insertBooking('second', 19, 20, {status: 'expired'});
    expect(() =>
      db.run("UPDATE bookings SET status = 'confirmed' WHERE id = 'second'"),
    ).toThrow('slot_taken');
  });
});

test.each(ROW_KINDS)(
  'a $kind over a hold past hold_expires_at expires the hold',
  ({insertRow}) => {
    insertBooking('first', 19, 20, {status: 'held'});
    insertRow('second', 19, 20, {now: HOLD_EXPIRY});
    expect(db.get("SELECT status FROM bookings WHERE id = 'first'")).toEqual({
      status: 'expired',
    });
  },
);

test('updating a booking onto a hold past hold_expires_at expires the hold', () => {
  insertBooking('first', 19, 20, {status: 'held'});
  insertBooking('second', 20, 21);
  db.run(
    "UPDATE bookings SET start_at = ?, updated_at = ? WHERE id = 'second'",
    19 * HOUR_MS,
    HOLD_EXPIRY,
  );
  expect(db.all('SELECT source_id FROM reservations')).toEqual([
    {source_id: 'second'},
  ]);
});

test('a block without a pitch also covers a pitch that is added later', () => {
  insertBlock('first', 19, 20, {pitchId: null});
  insertPitch('c');
  expect(() => insertBooking('second', 19, 20, {pitchId: 'c'})).toThrow(
    'slot_taken',
  );
});

test('the last hour of a 24-hour block is guarded', () => {
  insertBlock('first', 0, 24);
  expect(() => insertBooking('second', 23.5, 24.5)).toThrow('slot_taken');
});

test('a block row longer than 24 hours is rejected', () => {
  expect(() => insertBlock('first', 0, 25)).toThrow('CHECK constraint failed');
});
