import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../Text/AppText';

interface DetailRowProps {
  label: string;
  value: string;
  /** Renders `value` in the heading style. */
  isTotal?: boolean;
}

export function DetailRow({
  label,
  value,
  isTotal = false,
}: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-baseline gap-4">
      <AppText tone="soft">{label}</AppText>
      <AppText
        variant={isTotal ? 'heading' : 'label'}
        tone={isTotal ? 'violet' : 'ink'}
        className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}
