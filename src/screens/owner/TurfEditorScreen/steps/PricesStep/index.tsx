import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../../../components/State/EmptyState';
import {AppText} from '../../../../../components/Text/AppText';
import {SectionTitle} from '../../../../../components/Text/SectionTitle';
import {EDITOR_STEPS} from '../../../../../models/turfEditor';
import type {TurfEditor} from '../../hooks/useTurfEditor';
import {BandSheet} from './BandSheet';
import {BasePriceFields} from './BasePriceFields';
import {SportBandsCard} from './SportBandsCard';
import {useBandForm} from './useBandForm';

export function PricesStep({form, steps}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  const bandForm = useBandForm(form);
  // After a merge, a band can name a sport that another device removed. It must stay removable.
  const sports = new Set([
    ...form.values.sports,
    ...form.values.priceBands.map(band => band.sport),
  ]);

  function openSportsStep(): void {
    if (steps.isGuided) {
      steps.openGuidedStep(EDITOR_STEPS.indexOf('sports'));
    } else {
      steps.openStep('sports');
    }
  }

  if (sports.size === 0) {
    return (
      <EmptyState
        icon={Tag}
        title={t('editor.prices.noSports.title')}
        message={t('editor.prices.noSports.message')}
        action={{
          label: t('editor.prices.noSports.action'),
          variant: 'outlined',
          onPress: openSportsStep,
        }}
      />
    );
  }
  return (
    <>
      <BasePriceFields form={form} />
      <View className="pt-2">
        <SectionTitle title={t('editor.prices.bands')} />
        <AppText tone="soft">{t('editor.prices.bandsIntro')}</AppText>
      </View>
      {[...sports].map(sport => (
        <SportBandsCard
          key={sport}
          form={form}
          sport={sport}
          onBandOpen={bandForm.openBand}
        />
      ))}
      <BandSheet bandForm={bandForm} turf={form.values} />
    </>
  );
}
