import type {ReactElement} from 'react';
import {View} from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  isUrgent?: boolean;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({
  fraction,
  isUrgent = false,
}: ProgressBarProps): ReactElement {
  return (
    <View className="h-1.5 rounded-full bg-muted">
      <View
        className={`h-full rounded-full ${isUrgent ? 'bg-danger' : 'bg-lime'}`}
        style={{width: `${100 * fraction}%`}}
      />
    </View>
  );
}
