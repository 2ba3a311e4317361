import {PAISE_PER_RUPEE} from '../../../../../domain/rules/price';

const THOUSAND = 1000;
const LAKH = 100_000;

/** At most four characters, for a label above a narrow bar: `950`, `9.6k`, `48k` or `1.2L`. */
export function formatCompactRupees(paise: number): string {
  const rupees = Math.round(paise / PAISE_PER_RUPEE);
  if (rupees < THOUSAND) {
    return String(rupees);
  }
  const rounded = Number(rupees.toPrecision(2));
  return rounded < LAKH ? `${rounded / THOUSAND}k` : `${rounded / LAKH}L`;
}
