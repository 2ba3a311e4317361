import {t} from 'i18next';
import type {ReactElement} from 'react';
import type {TurfCard} from '../../../domain/api/turfs';
import {formatRupees} from '../../../domain/rules/format';
import {getBasePrice} from '../../../domain/rules/price';
import {getDurationMinutes, parseInterval} from '../../../domain/rules/time';
import {AppText} from '../Text/AppText';

interface TurfPriceProps {
  turf: TurfCard;
  sport?: string;
}

/** The hourly prices that the card leads to: those of its free times, and of each sport unless one is chosen. */
function listHourlyPrices({turf, sport}: TurfPriceProps): number[] {
  return [
    ...(sport ? [] : turf.sports.map(code => getBasePrice(turf, code))),
    ...(turf.freeTimes ?? []).map(
      freeTime =>
        (freeTime.amount * 60) / getDurationMinutes(parseInterval(freeTime)),
    ),
  ];
}

/** The price of the searched time, or else the hourly price. */
export function TurfPrice({turf, sport}: TurfPriceProps): ReactElement {
  const {match, freeTimes = []} = turf;
  const amount = match?.amount ?? getBasePrice(turf, sport);
  const otherAmounts = match
    ? freeTimes.map(freeTime => freeTime.amount)
    : listHourlyPrices({turf, sport});
  return (
    <AppText variant="cardTitle" tone="violet">
      {otherAmounts.some(otherAmount => otherAmount > amount) && (
        <AppText variant="smallInline" tone="soft">
          {t('common.turf.from')}
        </AppText>
      )}
      {formatRupees(amount)}
      <AppText variant="smallInline" tone="soft">
        {match
          ? t('common.turf.perMinutes', {
              minutes: getDurationMinutes(parseInterval(match)),
            })
          : t('common.turf.perHour')}
      </AppText>
    </AppText>
  );
}
