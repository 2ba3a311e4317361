import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

interface SectionTitleProps {
  title: string;
  /** Shown at the trailing edge, such as a text button. */
  action?: ReactNode;
}

export function SectionTitle({title, action}: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText role="heading" variant="subheading" className="shrink">
        {title}
      </AppText>
      {action}
    </View>
  );
}
