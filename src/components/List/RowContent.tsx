import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: Glyph;
  tone?: 'ink' | 'danger';
}

/** The leading icon and text that `ListRow` and `SwitchRow` share. */
export function RowContent({
  title,
  description,
  icon,
  tone = 'ink',
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${tone === 'danger' ? 'bg-danger-tint' : 'bg-muted'}`}>
          <Icon glyph={icon} size={20} color={tone} />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {!!description && (
          <AppText variant="small" tone="soft">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}
