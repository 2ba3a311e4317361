import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TurfCard} from '../../../domain/api/turfs';
import {formatRupees} from '../../../domain/rules/format';
import {MINUTE_MS, parseInterval} from '../../../domain/rules/time';
import {getBasePrice} from '../../utils/helpers/turfLabels';
import {AppText} from '../Text/AppText';

interface TurfPriceProps {
  turf: TurfCard;
  sport?: string;
}

/** The price of the searched time, or else the hourly price. */
export function TurfPrice({turf, sport}: TurfPriceProps): ReactElement {
  const {t} = useTranslation();
  const run = turf.match && parseInterval(turf.match);
  return (
    <AppText variant="cardTitle" tone="violet">
      {formatRupees(turf.match?.amount ?? getBasePrice(turf, sport))}
      <AppText variant="small" tone="soft">
        {run
          ? t('common.turf.perMinutes', {
              minutes: (run.end - run.start) / MINUTE_MS,
            })
          : t('common.turf.perHour')}
      </AppText>
    </AppText>
  );
}
