import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { Divider } from '../../../components/Divider';
import type { Item } from '../../../domain/content';
import { SCREEN_PADDING } from '../../../theme/tokens';

/** A batch renders without yielding, so a small one keeps taps and keystrokes responsive. */
const BATCH_ROW_COUNT = 2;
const BATCH_INTERVAL_MS = 16;
const RENDERED_VIEWPORT_COUNT = 5;

interface ItemListProps {
  items: readonly Item[];
  header: ReactElement;
  /** Enough rows to fill a phone's screen. */
  initialRowCount: number;
  /** The height that is rendered until the first scroll, in viewports. */
  initialViewportCount?: number;
  renderItem: ListRenderItem<Item>;
  onScroll?(offsetY: number): void;
}

/** A virtualized list with hairlines. */
export function ItemList({
  items,
  header,
  initialRowCount,
  initialViewportCount = RENDERED_VIEWPORT_COUNT,
  renderItem,
  onScroll,
}: ItemListProps): ReactElement {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      windowSize={hasScrolled ? RENDERED_VIEWPORT_COUNT : initialViewportCount}
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event.nativeEvent.contentOffset.y);
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_PADDING } });
