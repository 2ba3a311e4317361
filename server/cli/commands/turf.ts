import type {Command} from 'commander';
import {formatRupees} from '../../../domain/rules/format';
import {sumAmounts} from '../../../domain/rules/price';
import {listMatchingTurfs} from '../../takedowns/queries';
import {reinstateTurf, suspendTurf} from '../../takedowns/takedowns';
import {getTurf} from '../../turfs/access';
import type {ActionRunner, AdminContext} from '../action';
import {formatTable} from '../output';

function formatMatchingTurfs({db}: AdminContext, text: string): string[] {
  const rows = listMatchingTurfs(db, text).map(turf => ({
    Id: turf.id,
    Status: turf.status,
    'Owner phone': turf.ownerPhone ?? '-',
    Owner: turf.ownerName ?? '(erased)',
    City: turf.city,
    Name: turf.name,
  }));
  return formatTable(rows, `No turf matches "${text}".`);
}

async function applySuspension(
  context: AdminContext,
  turfId: string,
): Promise<string[]> {
  const {db} = context;
  const bookings = await db.write(() =>
    suspendTurf(context, getTurf(db, turfId)),
  );
  const refundAmount = sumAmounts(bookings);
  return [
    `Turf ${turfId} is suspended.`,
    `Bookings cancelled: ${bookings.length}. Refunds queued: ${formatRupees(refundAmount)}.`,
  ];
}

function liftSuspension({db}: AdminContext, turfId: string): Promise<string[]> {
  return db.write(() => {
    const turf = getTurf(db, turfId);
    if (turf.status !== 'suspended') {
      throw new Error(`Turf ${turfId} is not suspended`);
    }
    if (turf.ownerId === null) {
      throw new Error(
        `Turf ${turfId} cannot be restored: its owner has been erased`,
      );
    }
    return [
      `Turf ${turfId} is restored with the status "${reinstateTurf(db, turf)}".`,
    ];
  });
}

export function addTurfCommands(
  program: Command,
  runAction: ActionRunner,
): void {
  const turf = program
    .command('turf')
    .description('find, suspend and restore turfs');
  turf
    .command('find <text...>')
    .description("find turfs by id, name, city, or the owner's name or phone")
    .action((words: string[]) =>
      runAction(context => formatMatchingTurfs(context, words.join(' '))),
    );
  turf
    .command('suspend <turf-id>')
    .description('take a turf down, release its holds and refund its players')
    .action((turfId: string) =>
      runAction(context => applySuspension(context, turfId)),
    );
  turf
    .command('restore <turf-id>')
    .description('return a suspended turf to its previous status')
    .action((turfId: string) =>
      runAction(context => liftSuspension(context, turfId)),
    );
}
