import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {LIMITS} from '../../../../../domain/rules/limits';
import {PAISE_PER_RUPEE} from '../../../../../domain/rules/price';
import {getShareAmount} from '../../../../../domain/rules/split';
import {Card} from '../../../../components/Card/Card';
import {Stepper} from '../../../../components/Control/Stepper';
import {AppText} from '../../../../components/Text/AppText';
import type {SplitFormValues} from '../../../../utils/validation/splitForm';

interface PlayerCountCardProps {
  total: number;
  control: Control<SplitFormValues>;
}

export function PlayerCountCard({
  total,
  control,
}: PlayerCountCardProps): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'playerCount'});
  const playerCount = field.value;
  const lowestShare = getShareAmount(total, playerCount, playerCount - 1);
  const remainderRupees = (total - lowestShare * playerCount) / PAISE_PER_RUPEE;
  return (
    <Card className="gap-3">
      <View
        accessible
        aria-live="polite"
        className="rounded-2xl bg-lime-tint p-3">
        <AppText variant="display" className="text-center">
          {formatRupees(lowestShare)}{' '}
          <AppText variant="cardTitle" tone="soft">
            {t('organiser.split.form.each')}
          </AppText>
        </AppText>
        <AppText variant="small" tone="soft" className="text-center">
          {t('organiser.split.form.total', {
            total: formatRupees(total),
            count: playerCount,
          })}
        </AppText>
      </View>
      <Stepper
        label={t('organiser.split.form.players')}
        value={playerCount}
        min={LIMITS.minSplitPlayers}
        max={LIMITS.maxSplitPlayers}
        onChange={field.onChange}
      />
      {remainderRupees > 0 && (
        <AppText variant="small" tone="soft">
          {t('organiser.split.form.oddRupees', {count: remainderRupees})}
        </AppText>
      )}
    </Card>
  );
}
