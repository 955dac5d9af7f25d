import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { isOutgoingFolder } from '../../components/folders/folderAppearance';
import { IconButton } from '../../components/IconButton';
import { ItemSelectionBar } from '../../components/items/ItemSelectionBar';
import { PagedEntryList } from '../../components/items/PagedEntryList';
import { SelectButton } from '../../components/items/SelectButton';
import { usePagedReadingPane } from '../../components/items/usePagedReadingPane';
import { SplitView } from '../../components/reader/SplitView';
import { Screen } from '../../components/Screen';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useItemCount } from '../../hooks/useItemCount';
import { useItemPages } from '../../hooks/useItemPages';
import { useItemSelection } from '../../hooks/useItemSelection';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { getArchive, listFolders } from '../../services/archives/archiveQueries';
import { listItemPage } from '../../services/browse/itemQueries';
import { AppError } from '../../types/errors';
import type { FolderKind } from '../../types/model';
import { formatCount } from '../../utils/format';
import { EmptyFolderState } from './EmptyFolderState';
import { ItemListFilters, type ListFilters } from './ItemListFilters';

/** A calendar's header has one more button, and no room for the order. */
const ORDER_SUFFIXES: Partial<Record<FolderKind, string>> = {
  mail: ' · Newest first',
  notes: ' · Newest first',
  contacts: ' · By name',
};

export function ItemListScreen({ route, navigation }: ScreenProps<'ItemList'>): ReactElement {
  const { archiveId, folderId } = route.params;
  const folder = useServiceQuery(listFolders, [archiveId]).find(({ id }) => id === folderId);
  const { isIncomplete } = useServiceQuery(getArchive, [archiveId]);
  const [filters, setFilters] = useState<ListFilters>({});
  const query = useMemo(
    () => ({ archiveId, folderIds: [folderId], ...filters }),
    [archiveId, folderId, filters],
  );
  const pages = useItemPages(listItemPage, query);
  const pane = usePagedReadingPane(pages);
  const filteredCount = useItemCount(query);
  const selector = useItemSelection(query);

  if (!folder) {
    throw new AppError('itemNotFound', `archiveId ${archiveId} has no folderId ${folderId}`);
  }
  const count = filteredCount ?? folder.itemCount;
  const { noun } = KIND_STYLES[FOLDER_STYLES[folder.kind].itemKind];
  const orderSuffix = count > 1 ? ORDER_SUFFIXES[folder.kind] : undefined;
  const subtitle = formatCount(count, noun) + (orderSuffix ?? '');
  const isListed = folder.itemCount > 0 && folder.kind !== 'tasks';

  const actions = (
    <>
      {!selector.state && folder.kind === 'calendar' && (
        <IconButton
          icon="calendar-outline"
          label="Month view"
          onPress={() => navigation.navigate('CalendarMonth', { archiveId, folderId })}
        />
      )}
      {!selector.state && (
        <IconButton
          icon="search"
          label="Search this folder"
          onPress={() => navigation.push('Search', { archiveId, folderId })}
        />
      )}
      {count > 0 && pages.error === null && (
        <SelectButton
          isSelecting={selector.state !== null}
          onStart={() => selector.resetSelection(false)}
          onEnd={selector.endSelection}
        />
      )}
    </>
  );

  return (
    <SplitView pane={pane}>
      <Screen
        isScrollable={false}
        title={folder.name}
        subtitle={isListed ? subtitle : undefined}
        actions={isListed && actions}
        footer={
          selector.state && (
            <ItemSelectionBar
              archiveId={archiveId}
              selector={selector}
              totalCount={filteredCount}
            />
          )
        }
      >
        {isListed && <ItemListFilters folder={folder} filters={filters} onChange={setFilters} />}
        <PagedEntryList
          pages={pages}
          pane={pane}
          headerStyle="monthOrInitial"
          layout={isOutgoingFolder(folder) ? 'outgoing' : 'standard'}
          selector={selector}
          header={
            isIncomplete ? (
              <View style={styles.notice}>
                <IncompleteNotice />
              </View>
            ) : null
          }
          emptyState={
            <EmptyFolderState
              folder={folder}
              filters={pages.loaded?.query ?? filters}
              onShowAll={() => setFilters({})}
            />
          }
        />
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
