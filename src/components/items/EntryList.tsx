import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isItemSelected, type ItemSelector } from '../../hooks/useItemSelection';
import { parseSearchTerms } from '../../services/search/searchTerms';
import type { Item } from '../../types/model';
import type { ListEntry } from '../../types/query';
import { ExportItemSheet } from '../exports/ExportItemSheet';
import type { ReadingPane } from '../reader/useReadingPane';
import { SkeletonRows } from '../SkeletonRows';
import { InteractiveItemRow } from './InteractiveItemRow';
import { ListHeading } from './ListHeading';
import { buildListRows, type HeaderStyle, type ListRow } from './listRows';
import type { RowLayout } from './rowText';

export interface EntryListProps {
  entries: ListEntry[];
  pane: ReadingPane;
  /** Its terms are highlighted. */
  searchText?: string;
  headerStyle: HeaderStyle;
  layout?: RowLayout;
  /** The item that the user came from. The list starts at its row and marks it. */
  initialItemId?: number;
  selector?: ItemSelector;
  getLocation?: (item: Item) => string | undefined;
  /** Scrolls with the rows. */
  header?: ReactElement | null;
  /** Present while more entries can be loaded. */
  onEndReached?: () => void;
}

/** The list of every reader screen. A row opens the viewer or, in select mode, toggles. */
export function EntryList({
  entries,
  pane: { shownItem, showItem },
  searchText = '',
  headerStyle,
  layout,
  initialItemId,
  selector,
  getLocation,
  header,
  onEndReached,
}: EntryListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const insets = useSafeAreaInsets();
  const [exportedItem, setExportedItem] = useState<Item | null>(null);
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const rows = useMemo(() => buildListRows(entries, headerStyle), [entries, headerStyle]);
  const headerIndexes = useMemo(
    () => rows.flatMap(({ type }, index) => (type === 'header' ? [index] : [])),
    [rows],
  );
  const openItem = useCallback((item: Item) => showItem(item.id), [showItem]);
  const currentItemId = selector?.state ? undefined : (shownItem?.itemId ?? initialItemId);

  function scrollToInitialItem(): void {
    const index = rows.findIndex(
      (row) => row.type === 'entry' && row.entry.item.id === initialItemId,
    );
    if (index > 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === 'header') {
      return <ListHeading title={row.title} />;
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
        ref={listRef}
        onLoad={scrollToInitialItem}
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
