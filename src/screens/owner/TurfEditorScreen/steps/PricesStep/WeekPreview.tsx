import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listPricePeriods} from '../../../../../../domain/rules/price';
import {listPitchesForSport} from '../../../../../../domain/rules/schedule';
import {AppText} from '../../../../../components/Text/AppText';
import type {TurfValues} from '../../../../../models/turfEditor';
import {MONDAY_FIRST_WEEKDAYS} from '../../../../../utils/helpers/scheduleLabels';
import {ChipField} from '../../components/ChipField';
import {WeekChart} from './WeekChart';

interface WeekPreviewProps {
  turf: TurfValues;
  sport: string;
  basePrice: number;
}

/** The week's prices for `sport`, with a choice of pitch when a band applies to one pitch only. */
export function WeekPreview({
  turf,
  sport,
  basePrice,
}: WeekPreviewProps): ReactElement {
  const {t} = useTranslation();
  const pitches = listPitchesForSport(turf, sport);
  const [pitchId, setPitchId] = useState(pitches[0]?.id ?? null);
  const hasPitchBands = turf.priceBands.some(
    band => band.sport === sport && band.pitchId,
  );
  const days = MONDAY_FIRST_WEEKDAYS.map(weekday => ({
    weekday,
    periods: listPricePeriods(turf, sport, pitchId, weekday),
  }));
  return (
    <View className="gap-2 pt-2">
      {hasPitchBands ? (
        <ChipField
          label={t('editor.prices.preview')}
          options={pitches.map(({id, name}) => ({value: id, label: name}))}
          selectedValues={[pitchId]}
          onPress={setPitchId}
        />
      ) : (
        <AppText variant="label">{t('editor.prices.preview')}</AppText>
      )}
      <WeekChart days={days} basePrice={basePrice} />
    </View>
  );
}
