import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../../../domain/rules/limits';
import {Card} from '../../../../../components/Card/Card';
import {Chip} from '../../../../../components/Chip/Chip';
import {Icon} from '../../../../../components/Icon/Icon';
import {getSportGlyph} from '../../../../../components/Icon/sportGlyphs';
import {AppText} from '../../../../../components/Text/AppText';
import {useSportLabel} from '../../../../../utils/hooks/Turf/useSports';
import type {TurfForm} from '../../hooks/useTurfForm';
import {listErrorMessages} from '../../utils/steps';
import {BandRow} from './BandRow';
import {BAND_PRESETS, getPresetTimes} from './bands';
import {BLANK_BAND, findOverlapError, type BandForm} from './useBandForm';
import {WeekPreview} from './WeekPreview';

interface SportBandsCardProps {
  form: TurfForm;
  sport: string;
  onBandOpen: BandForm['openBand'];
}

export function SportBandsCard({
  form: {values, errors},
  sport,
  onBandOpen,
}: SportBandsCardProps): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const {pricePerHourBySport, priceBands, pitches, openingHours} = values;
  const basePrice = pricePerHourBySport[sport];
  const sportBands = [...priceBands.entries()].filter(
    ([, band]) => band.sport === sport,
  );
  const presetTimes = getPresetTimes(openingHours);
  const presets = BAND_PRESETS.map(name => ({
    name,
    band: {...BLANK_BAND, ...presetTimes[name], sport},
  })).filter(
    ({name, band}) => name === 'other' || !findOverlapError(values, band),
  );

  return (
    <View role="group" aria-label={getSportLabel(sport)}>
      <Card className="gap-2">
        <View className="flex-row items-center gap-2 pb-1">
          <Icon glyph={getSportGlyph(sport)} size={22} />
          <AppText variant="cardTitle" className="flex-1">
            {getSportLabel(sport)}
          </AppText>
        </View>
        {sportBands.map(([index, band]) => (
          <BandRow
            key={index}
            band={band}
            pitchName={pitches.find(({id}) => id === band.pitchId)?.name}
            error={listErrorMessages(errors, [`priceBands.${index}`])[0]}
            onPress={() => onBandOpen(band, index)}
          />
        ))}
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
        {!!basePrice && sportBands.length > 0 && (
          <WeekPreview turf={values} sport={sport} basePrice={basePrice} />
        )}
      </Card>
    </View>
  );
}
