import type {DataContext} from '../context';
import {processDueRows} from '../jobs/job';
import {listLapsedMoves, voidPendingMove} from './queries';

export async function voidLapsedMoves({
  db,
  clock,
}: DataContext): Promise<number> {
  const moves = await processDueRows(
    db,
    () => listLapsedMoves(db, clock.now()),
    move => voidPendingMove(db, move.bookingId),
  );
  return moves.length;
}
