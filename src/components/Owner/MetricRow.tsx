import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, type TextTone} from '../Text/AppText';

interface Metric {
  label: string;
  value: string;
  tone?: TextTone;
}

/** A few labelled totals side by side, inside a card or a sheet. */
export function MetricRow({metrics}: {metrics: Metric[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3 rounded-2xl bg-ground px-4 py-3">
      {metrics.map(({label, value, tone}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow">
          <AppText variant="small" tone="soft">
            {label}
          </AppText>
          <AppText variant="subheading" tone={tone}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
