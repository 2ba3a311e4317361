import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../domain/rules/limits';
import {getGridDayStart} from '../../domain/rules/slots';
import {DAY_MS, isSameInterval, type Interval} from '../../domain/rules/time';
import {createRejectionError} from '../bookings/quote';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {
  ApiError,
  createFieldsError,
  createNotFoundError,
} from '../http/apiError';
import {getOwnedTurf} from '../turfs/access';
import {findTurf, type TurfRecord} from '../turfs/queries';
import {
  deleteBlockRows,
  deleteClosureBlocks,
  deleteLaterRepeats,
  findBlock,
  insertBlockRow,
  listSeriesBlocks,
  type BlockRecord,
  type NewBlock,
} from './queries';

/** Without `pitchId`, every pitch. */
export interface BlockTarget extends Interval {
  pitchId?: string;
}

export interface BlockRequest extends BlockTarget {
  /** The client's id for the request. */
  id?: string;
  reason: string;
}

type BlockDetails = Omit<
  NewBlock,
  keyof BlockTarget | 'id' | 'turfId' | 'gridDay'
>;

const DEFAULT_DETAILS: BlockDetails = {
  reason: '',
  customerName: null,
  customerPhone: null,
  sport: null,
  amount: 0,
  paidAmount: 0,
  paidMethod: null,
  seriesId: null,
};

export function getOwnedBlock(
  db: Database,
  ownerId: string,
  blockId: string,
): BlockRecord {
  const block = findBlock(db, blockId);
  if (!block || findTurf(db, block.turfId)?.ownerId !== ownerId) {
    throw createNotFoundError('Block', blockId);
  }
  return block;
}

export function assertValidTarget(turf: TurfRecord, target: BlockTarget): void {
  if (target.pitchId && !turf.pitches.some(({id}) => id === target.pitchId)) {
    throw createRejectionError('pitch_not_offered');
  }
  if (target.end - target.start > LIMITS.maxBlockDays * DAY_MS) {
    throw createFieldsError({
      end: `Block at most ${LIMITS.maxBlockDays} days at a time`,
    });
  }
}

/** Throws unless `request` asks for the time and pitch that are stored under its id. */
export function assertSameTarget(
  stored: Interval & {pitchId: string | null},
  request: BlockTarget,
): void {
  if (
    !isSameInterval(stored, request) ||
    stored.pitchId !== (request.pitchId ?? null)
  ) {
    throw new ApiError(
      'id_conflict',
      'id belongs to a request with a different time or pitch',
    );
  }
}

/** Stores the block in rows of at most 24 hours and returns its id. The database rejects an overlap. */
export function insertBlock(
  {db, clock}: DataContext,
  turf: TurfRecord,
  block: BlockTarget & Partial<BlockDetails>,
): string {
  const id = randomUUID();
  for (let start = block.start; start < block.end; start += DAY_MS) {
    const row = {
      ...DEFAULT_DETAILS,
      ...block,
      id,
      turfId: turf.id,
      pitchId: block.pitchId ?? null,
      start,
      end: Math.min(block.end, start + DAY_MS),
      gridDay: getGridDayStart(turf, start),
    };
    insertBlockRow(db, row, clock.now());
  }
  return id;
}

export function createBlock(
  context: DataContext,
  ownerId: string,
  turfId: string,
  {id = randomUUID(), ...request}: BlockRequest,
): BlockRecord {
  const turf = getOwnedTurf(context.db, ownerId, turfId);
  const [stored] = listSeriesBlocks(context.db, turfId, id);
  if (stored) {
    assertSameTarget(stored, request);
    return stored;
  }
  assertValidTarget(turf, request);
  const blockId = insertBlock(context, turf, {...request, seriesId: id});
  return getOwnedBlock(context.db, ownerId, blockId);
}

export function deleteBlock(
  db: Database,
  ownerId: string,
  blockId: string,
  scope: 'single' | 'following' | 'closure',
): void {
  const block = getOwnedBlock(db, ownerId, blockId);
  deleteBlockRows(db, blockId);
  if (scope === 'following') {
    deleteLaterRepeats(db, block);
  } else if (scope === 'closure') {
    deleteClosureBlocks(db, block);
  }
}
