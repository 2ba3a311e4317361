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

/** In paise. */
type SourceAmounts = Record<(typeof SOURCES)[number], number>;

/** Each source's share of the total. `SourceLegend` states the amounts. */
export function SourceBar(amounts: SourceAmounts): ReactElement {
  return (
    <View className="flex-row gap-1">
      {SOURCES.filter(source => amounts[source] > 0).map(source => (
        <View
          key={source}
          className={`mb-2 h-2.5 rounded-full ${SOURCE_CLASSES[source]}`}
          style={{flexGrow: amounts[source]}}
        />
      ))}
    </View>
  );
}

export function SourceLegend(amounts: SourceAmounts): ReactElement {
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
