import QRCode from 'qrcode';
import {
  formatDay,
  formatDayTimeRange,
  formatRupees,
} from '../../domain/rules/format';
import {buildWebDirectionsUrl} from '../../domain/rules/geo';
import {
  getShareBalance,
  getSplitExpiry,
  ORGANISER_SHARE_INDEX,
  type Share,
} from '../../domain/rules/split';
import {buildUpiUrl, type UpiPayee} from '../splits/urls';
import type {SharedGame} from './sharedGame';

interface ShareRow {
  name: string;
  state: 'organiser' | 'owes' | 'isOwed' | 'settled';
  /** What is still owed in either direction, or the share itself when nothing is. */
  amount: string;
  /** Null when the player has paid nothing. */
  paidAmount: string | null;
  payUrl: string | null;
}

interface QrCode {
  svg: string;
  /** Null when players owe different amounts, so that each types their own. */
  amount: string | null;
}

/** The values of templates/split.eta. */
interface SplitView {
  game: SharedGame;
  organiserName: string;
  time: string;
  total: string;
  expiryDay: string;
  directionsUrl: string | null;
  rows: ShareRow[];
  /** Null when nobody owes the organiser anything. */
  qrCode: QrCode | null;
}

function getShareState(balance: number, index: number): ShareRow['state'] {
  if (index === ORGANISER_SHARE_INDEX) {
    return 'organiser';
  }
  if (balance === 0) {
    return 'settled';
  }
  return balance > 0 ? 'owes' : 'isOwed';
}

function buildShareRow(payee: UpiPayee, share: Share, index: number): ShareRow {
  const balance = getShareBalance(share);
  return {
    name: share.name,
    state: getShareState(balance, index),
    amount: formatRupees(Math.abs(balance) || share.amount),
    paidAmount: share.paidAmount > 0 ? formatRupees(share.paidAmount) : null,
    payUrl: balance > 0 ? buildUpiUrl(payee, balance) : null,
  };
}

async function buildQrCode(
  payee: UpiPayee,
  shares: Share[],
): Promise<QrCode | null> {
  const unpaidBalances = [...new Set(shares.map(getShareBalance))].filter(
    balance => balance > 0,
  );
  if (unpaidBalances.length === 0) {
    return null;
  }
  const amount = unpaidBalances.length === 1 ? unpaidBalances[0] : undefined;
  return {
    svg: await QRCode.toString(buildUpiUrl(payee, amount), {type: 'svg'}),
    amount: amount === undefined ? null : formatRupees(amount),
  };
}

export async function buildSplitView(game: SharedGame): Promise<SplitView> {
  const payee = {
    upiId: game.upiId,
    name: game.shares[ORGANISER_SHARE_INDEX]?.name ?? '',
    note: `${game.sportLabel} ${formatDay(game.start)}`,
  };
  return {
    game,
    organiserName: payee.name,
    time: formatDayTimeRange(game),
    total: formatRupees(game.amount),
    expiryDay: formatDay(getSplitExpiry(game.end)),
    directionsUrl: game.coordinates && buildWebDirectionsUrl(game.coordinates),
    rows: game.shares.map((share, index) => buildShareRow(payee, share, index)),
    qrCode: await buildQrCode(payee, game.shares),
  };
}
