import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IndexNotice } from '../../components/items/IndexNotice';
import { ItemSelectionBar } from '../../components/items/ItemSelectionBar';
import { PagedEntryList } from '../../components/items/PagedEntryList';
import { SelectButton } from '../../components/items/SelectButton';
import { usePagedReadingPane } from '../../components/items/usePagedReadingPane';
import { SplitView } from '../../components/reader/SplitView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useItemCount } from '../../hooks/useItemCount';
import { useItemPages } from '../../hooks/useItemPages';
import { useItemSelection } from '../../hooks/useItemSelection';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { listArchives } from '../../services/archives/archiveQueries';
import { getFolderLabels } from '../../services/browse/folderLabels';
import { getIndexProgress } from '../../services/search/indexing';
import { searchItems } from '../../services/search/searchItems';
import type { Person } from '../../types/query';
import { formatCount } from '../../utils/format';
import { ArchiveSheet } from './ArchiveSheet';
import { NoResultsState } from './NoResultsState';
import { SearchFilterBar } from './SearchFilterBar';
import { buildItemQuery, hasFilters, NO_FILTERS, type SearchFilters } from './searchFilters';
import { SearchStart } from './SearchStart';

const TYPING_DELAY_MS = 120;

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>): ReactElement {
  const archives = useServiceQuery(listArchives, []);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({
    ...NO_FILTERS,
    archiveId: params.archiveId ?? (archives.length === 1 ? archives[0]?.id : undefined),
    folderIds: params.folderId === undefined ? null : [params.folderId],
    people: params.people ?? [],
  });
  const { archiveId } = filters;
  const searchedText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const query = useMemo(
    () => (searchedText || hasFilters(filters) ? buildItemQuery(filters, searchedText) : null),
    [filters, searchedText],
  );

  const folderLabels = useServiceQuery(getFolderLabels, [archiveId]);
  const progress = useServiceQuery(getIndexProgress, [archiveId], ['archives', 'index']);
  const pages = useItemPages(searchItems, query, progress.indexedCount);
  // Counting reads the whole index, so it starts only when the first page is on screen.
  const count = useItemCount(pages.loaded?.query === query ? query : null, progress.indexedCount);
  const pane = usePagedReadingPane(pages);
  const selector = useItemSelection(query);
  const [isChoosingArchive, setIsChoosingArchive] = useState(false);

  const scopeName = archives.find(({ id }) => id === archiveId)?.displayName ?? 'All archives';
  const hasResults = Boolean(pages.loaded?.entries.length);

  /** An export belongs to one archive. */
  function startSelection(): void {
    if (archiveId === undefined) {
      setIsChoosingArchive(true);
    } else {
      selector.resetSelection(false);
    }
  }

  function showPerson(person: Person): void {
    Keyboard.dismiss();
    setFilters({ ...filters, people: [person] });
  }

  return (
    <SplitView pane={pane}>
      <Screen
        isScrollable={false}
        title="Search"
        subtitle={count === null ? scopeName : `${formatCount(count, 'result')} · ${scopeName}`}
        actions={
          hasResults && (
            <SelectButton
              isSelecting={selector.state !== null}
              onStart={startSelection}
              onEnd={selector.endSelection}
            />
          )
        }
        footer={
          archiveId !== undefined &&
          selector.state && (
            <ItemSelectionBar archiveId={archiveId} selector={selector} totalCount={count} />
          )
        }
      >
        <View style={styles.field}>
          <SearchField
            label="Words, names or files"
            value={text}
            onChangeText={setText}
            autoFocus={!params.people}
          />
        </View>
        <View style={styles.filters}>
          <SearchFilterBar
            filters={filters}
            archives={params.archiveId === undefined ? archives : []}
            folderLabels={folderLabels}
            onChange={setFilters}
          />
        </View>
        <IndexNotice progress={progress} title="Results may be incomplete" />
        {query ? (
          <PagedEntryList
            pages={pages}
            pane={pane}
            headerStyle="monthOrKind"
            selector={selector}
            getLocation={({ folderId }) =>
              filters.folderIds?.length === 1 ? undefined : folderLabels.get(folderId)
            }
            emptyState={
              <NoResultsState
                isIndexComplete={progress.isComplete}
                onClearFilters={
                  hasFilters(filters) ? () => setFilters({ ...NO_FILTERS, archiveId }) : undefined
                }
              />
            }
          />
        ) : (
          <SearchStart archiveId={archiveId} onPersonPress={showPerson} />
        )}
        <ArchiveSheet
          isVisible={isChoosingArchive}
          onClose={() => setIsChoosingArchive(false)}
          message="Results are exported one archive at a time. Choose one, then select its results."
          archives={archives}
          filters={filters}
          onChange={setFilters}
        />
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  filters: { paddingVertical: SPACING.xs },
});
