import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '../Icon/Icon';
import {RowContent, type RowContentProps} from './RowContent';

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 py-2';

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  trailing,
  onPress,
  isDisabled = false,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} ${isDisabled ? 'opacity-40' : 'active:opacity-70'}`}>
      <RowContent {...content} />
      {trailing ?? <Icon glyph={ArrowRight2} size={18} color="soft" />}
    </Pressable>
  );
}
