import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../../../domain/rules/limits';
import {Card} from '../../../../../components/Card/Card';
import {Chip} from '../../../../../components/Chip/Chip';
import {Icon} from '../../../../../components/Icon/Icon';
import {getSportGlyph} from '../../../../../components/Icon/sportGlyphs';
import {Field} from '../../../../../components/Input/Field';
import {RupeeField} from '../../../../../components/Input/RupeeField';
import {AppText} from '../../../../../components/Text/AppText';
import {useSportLabel} from '../../../../../utils/hooks/Turf/useSports';
import type {TurfForm} from '../../hooks/useTurfForm';
import {listErrorMessages} from '../../utils/steps';
import {setSportPrice} from '../../utils/turfValues';
import {BandRow} from './BandRow';
import {BAND_PRESETS, getPresetTimes} from './bands';
import {BLANK_BAND, findOverlapError, type BandForm} from './useBandForm';
import {WeekPreview} from './WeekPreview';

interface SportPricesCardProps {
  form: TurfForm;
  sport: string;
  onBandOpen: BandForm['openBand'];
}

export function SportPricesCard({
  form: {values, errors, updateValues},
  sport,
  onBandOpen,
}: SportPricesCardProps): ReactElement {
  const {t} = useTranslation();
  const sportLabel = useSportLabel()(sport);
  const {pricePerHourBySport, priceBands, pitches, openingHours} = values;
  const basePrice = pricePerHourBySport[sport] ?? null;
  const presetTimes = getPresetTimes(openingHours);
  const presets = BAND_PRESETS.map(name => ({
    name,
    band: {...BLANK_BAND, ...presetTimes[name], sport},
  })).filter(
    ({name, band}) => name === 'other' || !findOverlapError(values, band),
  );

  return (
    <View role="group" aria-label={sportLabel}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-2">
          <Icon glyph={getSportGlyph(sport)} />
          <AppText role="heading" variant="subheading" className="flex-1">
            {sportLabel}
          </AppText>
        </View>
        <RupeeField
          label={t('editor.prices.base')}
          aria-label={t('editor.prices.baseOf', {sport: sportLabel})}
          value={basePrice}
          error={errors[`pricePerHourBySport.${sport}`]}
          onChange={price =>
            updateValues({
              pricePerHourBySport: setSportPrice(
                pricePerHourBySport,
                sport,
                price,
              ),
            })
          }
        />
        <Field label={t('editor.prices.bands')}>
          {priceBands.map(
            (band, index) =>
              band.sport === sport && (
                <BandRow
                  key={index}
                  band={band}
                  pitchName={pitches.find(({id}) => id === band.pitchId)?.name}
                  error={listErrorMessages(errors, [`priceBands.${index}`])[0]}
                  onPress={() => onBandOpen(band, index)}
                />
              ),
          )}
          {priceBands.length < LIMITS.maxPriceBands && (
            <View className="flex-row flex-wrap gap-2">
              {presets.map(({name, band}) => (
                <Chip
                  key={name}
                  icon={Add}
                  label={t(`editor.prices.presets.${name}`)}
                  onPress={() => onBandOpen(band, priceBands.length)}
                />
              ))}
            </View>
          )}
        </Field>
        {!!basePrice && priceBands.some(band => band.sport === sport) && (
          <WeekPreview turf={values} sport={sport} basePrice={basePrice} />
        )}
      </Card>
    </View>
  );
}
