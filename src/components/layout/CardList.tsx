import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { CardSegment } from './CardSegment';

interface CardListProps<Value> {
  rows: Value[];
  getKey: (row: Value) => number | string;
  renderRow: (row: Value) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** True when nothing below the list keeps it clear of the home indicator. */
  hasBottomInset: boolean;
  onEndReached?: () => void;
}

/** Looks like a `Card` of rows, but is virtualized, for lists of any length. */
export function CardList<Value>({
  rows,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  hasBottomInset,
  onEndReached,
}: CardListProps<Value>): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasBottomInset ? insets.bottom : 0);
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => String(getKey(row))}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom,
      }}
      onEndReached={onEndReached}
    />
  );
}
