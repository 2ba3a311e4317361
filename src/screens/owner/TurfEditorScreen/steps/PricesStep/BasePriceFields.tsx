import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RupeeField} from '../../../../../components/Input/RupeeField';
import {AppText} from '../../../../../components/Text/AppText';
import {useSportLabel} from '../../../../../utils/hooks/Turf/useSports';
import type {TurfForm} from '../../hooks/useTurfForm';
import {setSportPrice} from '../../utils/turfValues';

export function BasePriceFields({
  form: {values, errors, updateValues},
}: {
  form: TurfForm;
}): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const prices = values.pricePerHourBySport;
  return (
    <>
      {values.sports.map(sport => (
        <RupeeField
          key={sport}
          label={getSportLabel(sport)}
          aria-label={t('editor.prices.basePrice', {
            sport: getSportLabel(sport),
          })}
          trailing={<AppText tone="soft">{t('editor.prices.perHour')}</AppText>}
          value={prices[sport] ?? null}
          error={errors[`pricePerHourBySport.${sport}`]}
          onChange={price =>
            updateValues({
              pricePerHourBySport: setSportPrice(prices, sport, price),
            })
          }
        />
      ))}
    </>
  );
}
