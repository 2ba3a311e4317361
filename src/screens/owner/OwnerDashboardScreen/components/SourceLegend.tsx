import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {AppText} from '../../../../components/Text/AppText';

/** One is solid and one outlined, so that they differ by more than colour. */
export const SOURCE_CLASSES = {
  online: 'bg-violet',
  counter: 'border border-success bg-success-tint',
};
const SOURCES = ['online', 'counter'] as const;

/** Amounts in paise. */
export function SourceLegend(
  amounts: Record<(typeof SOURCES)[number], number>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {SOURCES.map(source => (
        <View key={source} className="flex-row items-center gap-1.5">
          <View
            className={`h-2.5 w-2.5 rounded-[3px] ${SOURCE_CLASSES[source]}`}
          />
          <AppText variant="small" tone="soft">
            {t(`calendar.dashboard.source.${source}`, {
              amount: formatRupees(amounts[source]),
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}
