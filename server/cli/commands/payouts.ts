import type {Command} from 'commander';
import * as z from 'zod';
import {formatRupees} from '../../../domain/rules/format';
import {parseRupees} from '../../../domain/rules/rupees';
import {toIstDate} from '../../../domain/rules/time';
import {
  listDuePayees,
  type DuePayee,
  type Payout,
} from '../../payouts/dueQueries';
import {recordPayout} from '../../payouts/record';
import type {ActionRunner, AdminContext} from '../action';
import {createArgumentParser, parseShortText} from '../arguments';
import {formatTable} from '../output';

const parseAmount = createArgumentParser(
  z.string().transform(parseRupees).pipe(z.int().positive()),
  'a positive number of rupees, such as 1,800',
);

function describeAccount({name, deletionRequestedAt}: DuePayee): string {
  if (deletionRequestedAt !== null) {
    return `DELETION REQUESTED ${toIstDate(deletionRequestedAt)}`;
  }
  return name === null ? 'ERASED' : 'active';
}

function formatDuePayouts({db, clock}: AdminContext): string[] {
  const rows = listDuePayees(db, clock.now()).map(payee => ({
    Payee: payee.payeeId,
    Due: formatRupees(payee.amount),
    Bookings: payee.bookingCount,
    Account: describeAccount(payee),
    'UPI id': payee.upiId ?? '-',
    Phone: payee.phone ?? '-',
    Owner: payee.name ?? '-',
    Turfs: payee.turfNames,
  }));
  return formatTable(rows, 'No payouts are due.');
}

async function savePayout(
  context: AdminContext,
  payout: Payout,
): Promise<string[]> {
  const isNew = await context.db.write(() => recordPayout(context, payout));
  const outcome = isNew ? 'is recorded' : 'was already recorded';
  return [
    `Payout ${payout.reference} of ${formatRupees(payout.amount)} ${outcome}.`,
  ];
}

export function addPayoutsCommands(
  program: Command,
  runAction: ActionRunner,
): void {
  const payouts = program
    .command('payouts')
    .description('list and record payouts');
  payouts
    .command('list')
    .description('list the money due to each owner')
    .action(() => runAction(formatDuePayouts));
  payouts
    .command('record <payee-id>')
    .description('record a transfer that you have made')
    .requiredOption('--amount <rupees>', 'amount sent', parseAmount)
    .requiredOption('--reference <text>', "bank's reference", parseShortText)
    .action((payeeId: string, options: Omit<Payout, 'payeeId'>) =>
      runAction(context => savePayout(context, {payeeId, ...options})),
    );
}
