import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView} from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
  onContentSizeChange?(): void;
}

/** A row that scrolls sideways to the screen's edges. Place it inside the gutter. */
export function ChipRow(props: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
      {...props}
    />
  );
}
