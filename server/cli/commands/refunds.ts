import type {Command} from 'commander';
import {formatRupees} from '../../../domain/rules/format';
import {toIstDate} from '../../../domain/rules/time';
import {createNotFoundError} from '../../http/apiError';
import {listFailedRefunds, requeueRefund} from '../../refunds/queries';
import type {ActionRunner, AdminContext} from '../action';
import {formatTable} from '../output';

function formatFailedRefunds({db}: AdminContext): string[] {
  const rows = listFailedRefunds(db).map(refund => ({
    Id: refund.id,
    Amount: formatRupees(refund.amount),
    'Failed on': toIstDate(refund.failedAt),
    Booking: refund.bookingCode,
    'Player phone': refund.playerPhone ?? '-',
    'Gateway payment': refund.gatewayPaymentId,
  }));
  return formatTable(rows, 'No refunds have failed.');
}

async function retryRefund(
  {db, clock}: AdminContext,
  refundId: string,
): Promise<string[]> {
  await db.write(() => {
    if (!listFailedRefunds(db).some(({id}) => id === refundId)) {
      throw createNotFoundError('Failed refund', refundId);
    }
    requeueRefund(db, refundId, clock.now());
  });
  return [`Refund ${refundId} is queued for the server to send.`];
}

export function addRefundsCommands(
  program: Command,
  runAction: ActionRunner,
): void {
  const refunds = program
    .command('refunds')
    .description('list and retry failed refunds');
  refunds
    .command('failed')
    .description('list refunds that the server has stopped retrying')
    .action(() => runAction(formatFailedRefunds));
  refunds
    .command('retry <refund-id>')
    .description('send a failed refund again')
    .action((refundId: string) =>
      runAction(context => retryRefund(context, refundId)),
    );
}
