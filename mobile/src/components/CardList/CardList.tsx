import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../theme';
import { ListCell } from '../List';
import { useScrollProps } from '../Screen';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  /** Scrolls with the rows, above them. */
  header: ReactNode;
  onRefresh: Action;
}

/** A virtualized List. It scrolls itself, so its Screen sets `isScrollable={false}`. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  onRefresh,
}: CardListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      // Otherwise a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
