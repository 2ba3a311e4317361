import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FACILITIES} from '../../../../../domain/api/turfs';
import {restrictToSports} from '../../../../../domain/rules/schedule';
import {FACILITY_GLYPHS} from '../../../../components/Icon/facilityGlyphs';
import {getSportGlyph} from '../../../../components/Icon/sportGlyphs';
import {toggleItem} from '../../../../utils/helpers/toggleItem';
import {useSportLabel} from '../../../../utils/hooks/Turf/useSports';
import {BandRemovalSheet} from '../components/BandRemovalSheet';
import {ChipField} from '../components/ChipField';
import {useBandRemoval} from '../hooks/useBandRemoval';
import type {TurfEditor} from '../hooks/useTurfEditor';
import {setSportPrice} from '../utils/turfValues';

export function SportsStep({
  form,
  sports: activeSports,
}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const removal = useBandRemoval(form);
  const {values, baseValues, errors, updateValues} = form;
  // A turf can still offer a sport that has been retired.
  const sportCodes = new Set([
    ...activeSports.map(({code}) => code),
    ...baseValues.sports,
    ...values.sports,
  ]);

  function toggleSport(sport: string): void {
    const sports = toggleItem(values.sports, sport);
    const prices = values.pricePerHourBySport;
    if (sports.includes(sport)) {
      const savedPrice = baseValues.pricePerHourBySport[sport] ?? null;
      updateValues({
        sports,
        pricePerHourBySport: setSportPrice(prices, sport, savedPrice),
      });
    } else {
      removal.requestRemoval(getSportLabel(sport), {
        sports,
        pricePerHourBySport: setSportPrice(prices, sport, null),
        ...restrictToSports(values, sports),
      });
    }
  }

  return (
    <>
      <ChipField
        isMultiSelect
        label={t('editor.sports.label')}
        error={errors.sports}
        options={[...sportCodes].map(value => ({
          value,
          label: getSportLabel(value),
          icon: getSportGlyph(value),
        }))}
        selectedValues={values.sports}
        onPress={toggleSport}
      />
      <ChipField
        isMultiSelect
        label={t('editor.sports.facilities')}
        options={FACILITIES.map(value => ({
          value,
          label: t(`common.facilities.${value}`),
          icon: FACILITY_GLYPHS[value],
        }))}
        selectedValues={values.facilities}
        onPress={facility =>
          updateValues({facilities: toggleItem(values.facilities, facility)})
        }
      />
      <BandRemovalSheet removal={removal} />
    </>
  );
}
