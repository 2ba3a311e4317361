import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {LAYOUT} from '../../constants/theme';
import {useBottomPadding} from '../Screen/useBottomPadding';
import {useRefreshControl} from '../Screen/useRefreshControl';

export interface ItemListProps<Item> {
  items: readonly Item[];
  renderItem: FlashListProps<Item>['renderItem'];
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement | undefined;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

// By default FlashList keeps the first visible item in place, which hides items inserted above it.
const SCROLL_ANCHORING = {disabled: true};

const getItemId = (item: {id: string}): string => item.id;

function ItemSeparator(): ReactElement {
  return <View className="h-3" />;
}

/** A recycling list that fills a `Screen` with `isScrollable={false}`. */
export function ItemList<Item extends {id: string}>({
  items,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  scrollResetKey,
}: ItemListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // On the web, `keyboardDismissMode` would also react to the scroll reset while typing.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{paddingHorizontal: LAYOUT.gutter, paddingBottom}}
    />
  );
}
