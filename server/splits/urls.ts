import {PAISE_PER_RUPEE} from '../../domain/rules/price';

export const SPLIT_PATH = '/split';

export interface UpiPayee {
  upiId: string;
  name: string;
  note: string;
}

export function getSplitUrl(publicUrl: string, token: string): string {
  return `${publicUrl}${SPLIT_PATH}/${token}`;
}

/** Without `amount`, the UPI app asks the payer for one. */
export function buildUpiUrl(
  {upiId, name, note}: UpiPayee,
  amount?: number,
): string {
  const parameters = new URLSearchParams({pn: name, tn: note, cu: 'INR'});
  if (amount !== undefined) {
    parameters.set('am', (amount / PAISE_PER_RUPEE).toFixed(2));
  }
  // A UPI link is not form data: a space is %20, and a validated id needs no encoding.
  return `upi://pay?pa=${upiId}&${parameters.toString().replaceAll('+', '%20')}`;
}
