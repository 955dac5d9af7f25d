import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { isItemSelected, type ItemSelector } from '../../hooks/useItemSelection';
import { useAppNavigation } from '../../navigation/routes';
import { parseSearchTerms } from '../../services/search/searchTerms';
import type { Item } from '../../types/model';
import type { ItemQuery, ListEntry } from '../../types/query';
import { AppText } from '../AppText';
import { ExportItemSheet } from '../exports/ExportItemSheet';
import { SkeletonRows } from '../SkeletonRows';
import { InteractiveItemRow } from './InteractiveItemRow';
import { buildListRows, type HeaderStyle, type ListRow } from './listRows';
import type { RowLayout } from './rowText';

export interface EntryListProps {
  entries: ListEntry[];
  /** Gives the terms to highlight, and the viewer's previous and next. */
  query?: ItemQuery;
  headerStyle: HeaderStyle;
  layout?: RowLayout;
  currentItemId?: number;
  selector?: ItemSelector;
  getLocation?: (item: Item) => string | undefined;
  /** Scrolls with the rows. */
  header?: ReactElement | null;
  /** Present while more entries can be loaded. */
  onEndReached?: () => void;
}

function ListHeader({ title }: { title: string }): ReactElement {
  return (
    <View style={[styles.header, { backgroundColor: useTheme().controlFill }]}>
      <AppText role="heading" variant="caption" color="neutral" style={styles.headerTitle}>
        {title}
      </AppText>
    </View>
  );
}

/** The list of every reader screen. A row opens the viewer or, in select mode, toggles. */
export function EntryList({
  entries,
  query,
  headerStyle,
  layout,
  currentItemId,
  selector,
  getLocation,
  header,
  onEndReached,
}: EntryListProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [exportedItem, setExportedItem] = useState<Item | null>(null);
  const terms = useMemo(() => parseSearchTerms(query?.text ?? ''), [query]);
  const rows = useMemo(() => buildListRows(entries, headerStyle), [entries, headerStyle]);
  const headerIndexes = useMemo(
    () => rows.flatMap(({ type }, index) => (type === 'header' ? [index] : [])),
    [rows],
  );
  const openItem = useCallback(
    (item: Item) => navigation.push('ItemViewer', { itemId: item.id, query }),
    [navigation, query],
  );

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === 'header') {
      return <ListHeader title={row.title} />;
    }
    const { item } = row.entry;
    return (
      <InteractiveItemRow
        entry={row.entry}
        layout={layout}
        terms={terms}
        location={getLocation?.(item)}
        isCurrent={item.id === currentItemId}
        isChecked={selector?.state ? isItemSelected(selector.state, item.id) : undefined}
        onItemPress={selector?.state ? selector.toggleItem : openItem}
        onExport={setExportedItem}
      />
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={(row) => (row.type === 'header' ? row.type : row.entry.item.kind)}
        stickyHeaderIndices={header ? undefined : headerIndexes}
        ListHeaderComponent={header}
        ListFooterComponent={onEndReached && <SkeletonRows rowCount={2} />}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
      <ExportItemSheet item={exportedItem} onClose={() => setExportedItem(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: 5 },
  headerTitle: { fontWeight: '600' },
});
