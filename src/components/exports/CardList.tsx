import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface CardListProps<Value> {
  rows: Value[];
  getKey: (row: Value) => number;
  renderRow: (row: Value) => ReactElement;
  header: ReactElement;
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
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasBottomInset ? insets.bottom : 0);
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => String(getKey(row))}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: theme.card, borderColor: theme.border },
            index === 0 && styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0 },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
