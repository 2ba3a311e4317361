import type {BookingStatus} from './booking';
import {LIMITS} from './limits';
import {PAISE_PER_RUPEE} from './price';
import {DAY_MS} from './time';

/** The first share is the organiser's own, so it always counts as paid. */
export const ORGANISER_SHARE_INDEX = 0;

export interface SplitPlayer {
  name: string;
  /** The share when it was marked paid, or null while it is unpaid. */
  paidAmount: number | null;
}

export interface Share {
  name: string;
  amount: number;
  paid: boolean;
  paidAmount: number;
}

/** Shares are whole rupees that add up to `total`. The remainder adds one rupee to each of the first shares. */
export function getShareAmount(
  total: number,
  playerCount: number,
  index: number,
): number {
  const rupees = total / PAISE_PER_RUPEE;
  const remainderRupee = index < rupees % playerCount ? 1 : 0;
  return (Math.floor(rupees / playerCount) + remainderRupee) * PAISE_PER_RUPEE;
}

/** A cancelled booking is refunded in full, so it leaves nothing to share. */
export function buildShares(
  booking: {status: BookingStatus; amount: number},
  players: SplitPlayer[],
): Share[] {
  const total = booking.status === 'cancelled' ? 0 : booking.amount;
  return players.map((player, index) => {
    const amount = getShareAmount(total, players.length, index);
    const paidAmount =
      index === ORGANISER_SHARE_INDEX ? amount : player.paidAmount;
    return {
      name: player.name,
      amount,
      paid: paidAmount !== null,
      paidAmount: paidAmount ?? 0,
    };
  });
}

/** Positive when the player owes the organiser, and negative when the organiser owes the player. */
export function getShareBalance({amount, paidAmount}: Share): number {
  return amount - paidAmount;
}

export function listFriendShares(shares: Share[]): Share[] {
  return shares.slice(ORGANISER_SHARE_INDEX + 1);
}

/** Includes a share that has grown since it was paid. */
export function listUnpaidShares(shares: Share[]): Share[] {
  return shares.filter(share => getShareBalance(share) > 0);
}

/** Totals of the friends' shares. `collected` excludes `overpaid`, which the organiser owes back. */
export function summariseShares(
  shares: Share[],
): Record<'collected' | 'outstanding' | 'overpaid', number> {
  const totals = {collected: 0, outstanding: 0, overpaid: 0};
  for (const share of listFriendShares(shares)) {
    const balance = getShareBalance(share);
    totals.collected += Math.min(share.paidAmount, share.amount);
    totals.outstanding += Math.max(balance, 0);
    totals.overpaid += Math.max(-balance, 0);
  }
  return totals;
}

/** Replaces each blank name with the organiser's name or a numbered placeholder. */
export function fillBlankNames(
  names: string[],
  organiserName: string,
): string[] {
  return names.map(
    (name, index) =>
      name ||
      (index === ORGANISER_SHARE_INDEX && organiserName) ||
      `Player ${index + 1}`,
  );
}

/** Matches each `paidAmount` by name. A new name at the index of a removed name counts as a rename. */
export function transferPaidAmounts(
  previousPlayers: SplitPlayer[],
  names: string[],
): SplitPlayer[] {
  const unmatchedPlayers = new Set(
    previousPlayers.slice(ORGANISER_SHARE_INDEX + 1),
  );
  const takeUnmatchedPlayer = (
    player?: SplitPlayer,
  ): SplitPlayer | undefined =>
    player && unmatchedPlayers.delete(player) ? player : undefined;
  const findPlayerByName = (name: string): SplitPlayer | undefined =>
    [...unmatchedPlayers].find(
      player => player.name.toLowerCase() === name.toLowerCase(),
    );

  const playersMatchedByName = names.map((name, index) =>
    index === ORGANISER_SHARE_INDEX
      ? undefined
      : takeUnmatchedPlayer(findPlayerByName(name)),
  );
  return names.map((name, index) => {
    const previous =
      playersMatchedByName[index] ??
      takeUnmatchedPlayer(previousPlayers[index]);
    return {name, paidAmount: previous?.paidAmount ?? null};
  });
}

/** How many recorded payments are lost if the players of `shares` are replaced by `names`. */
export function countDroppedPayments(shares: Share[], names: string[]): number {
  const countPayments = (players: SplitPlayer[]): number =>
    players.filter(player => player.paidAmount).length;
  const keptPlayers = transferPaidAmounts(shares, fillBlankNames(names, ''));
  return countPayments(listFriendShares(shares)) - countPayments(keptPlayers);
}

/** The instant at which a booking's split and its link end. */
export function getSplitExpiry(bookingEnd: number): number {
  return bookingEnd + LIMITS.splitLinkDays * DAY_MS;
}
