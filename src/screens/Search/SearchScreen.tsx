import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IndexNotice } from '../../components/items/IndexNotice';
import { PagedEntryList } from '../../components/items/PagedEntryList';
import { SelectButton } from '../../components/items/SelectButton';
import { SelectionBar } from '../../components/items/SelectionBar';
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
  const selector = useItemSelection(query);

  const scopeName = archives.find(({ id }) => id === archiveId)?.displayName ?? 'All archives';
  // An export belongs to one archive.
  const canSelect = archiveId !== undefined && Boolean(pages.loaded?.entries.length);

  function showPerson(person: Person): void {
    Keyboard.dismiss();
    setFilters({ ...filters, people: [person] });
  }

  return (
    <Screen
      isScrollable={false}
      title="Search"
      subtitle={count === null ? scopeName : `${formatCount(count, 'result')} · ${scopeName}`}
      actions={canSelect && <SelectButton selector={selector} />}
      footer={
        canSelect &&
        selector.state && (
          <SelectionBar archiveId={archiveId} selector={selector} totalCount={count} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  filters: { paddingVertical: SPACING.xs },
});
