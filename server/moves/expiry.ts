import type {DataContext} from '../context';
import {processDueRows} from '../jobs/job';
import {listExpiredMoves, voidPendingMove} from './queries';

export async function voidExpiredMoves({
  db,
  clock,
}: DataContext): Promise<number> {
  const moves = await processDueRows(
    db,
    () => listExpiredMoves(db, clock.now()),
    move => voidPendingMove(db, move.bookingId),
  );
  return moves.length;
}
