import {t} from 'i18next';
import type {Booking} from '../../../../domain/api/bookings';
import type {Split} from '../../../../domain/api/splits';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../domain/rules/format';
import {
  getShareBalance,
  listFriendShares,
  listUnpaidShares,
} from '../../../../domain/rules/split';
import {parseInterval} from '../../../../domain/rules/time';

function describeGame(
  booking: Booking,
  {url}: Split,
): Record<'sport' | 'turf' | 'time' | 'url', string> {
  return {
    sport: booking.sportLabel,
    turf: booking.turf.name,
    time: formatDayTimeRange(parseInterval(booking)),
    url,
  };
}

/** States an amount only when it is the same for every friend. */
export function buildInvitation(booking: Booking, split: Split): string {
  const amounts = listFriendShares(split.shares).map(share => share.amount);
  const [amount] = amounts;
  const game = describeGame(booking, split);
  return amount !== undefined && amounts.every(other => other === amount)
    ? t('organiser.split.messages.invitationWithAmount', {
        ...game,
        amount: formatRupees(amount),
      })
    : t('organiser.split.messages.invitation', game);
}

export function buildReminder(booking: Booking, split: Split): string {
  const balanceLines = listUnpaidShares(split.shares).map(share =>
    t('organiser.split.messages.balanceLine', {
      name: share.name,
      amount: formatRupees(getShareBalance(share)),
    }),
  );
  return t('organiser.split.messages.reminder', {
    ...describeGame(booking, split),
    balanceLines: balanceLines.join('\n'),
  });
}

export function buildCancellationMessage(
  booking: Booking,
  split: Split,
): string {
  return t(
    'organiser.split.messages.cancellation',
    describeGame(booking, split),
  );
}
