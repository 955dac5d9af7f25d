import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { IconButton } from '../../components/IconButton';
import { PagedEntryList } from '../../components/items/PagedEntryList';
import { SelectButton } from '../../components/items/SelectButton';
import { SelectionBar } from '../../components/items/SelectionBar';
import { Pill, PillBar } from '../../components/Pill';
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
import type { ItemFlag } from '../../types/query';
import { formatCount } from '../../utils/format';
import { EmptyFolderState } from './EmptyFolderState';

const FILTERS: { flag?: ItemFlag; label: string; folderKinds: FolderKind[] }[] = [
  { label: 'All', folderKinds: ['mail', 'calendar'] },
  { flag: 'unread', label: 'Unread', folderKinds: ['mail'] },
  { flag: 'flagged', label: 'Flagged', folderKinds: ['mail'] },
  { flag: 'attachments', label: 'Attachments', folderKinds: ['mail', 'calendar'] },
];

/** A calendar's header has one more button, and no room for the order. */
const ORDER_SUFFIXES: Partial<Record<FolderKind, string>> = {
  mail: ' · Newest first',
  notes: ' · Newest first',
  contacts: ' · By name',
};

/** The archive does not mark these folders. In any other, a row names the sender. */
const OUTGOING_FOLDER_NAME = /^(sent( items| mail| messages)?|drafts|outbox)$/i;

export function ItemListScreen({ route, navigation }: ScreenProps<'ItemList'>): ReactElement {
  const { archiveId, folderId } = route.params;
  const folder = useServiceQuery(listFolders, [archiveId]).find(({ id }) => id === folderId);
  const { isIncomplete } = useServiceQuery(getArchive, [archiveId]);
  const [flag, setFlag] = useState<ItemFlag>();
  const query = useMemo(
    () => ({ archiveId, folderIds: [folderId], flag }),
    [archiveId, folderId, flag],
  );
  const pages = useItemPages(listItemPage, query);
  const filteredCount = useItemCount(query);
  const selector = useItemSelection(query);

  if (!folder) {
    throw new AppError('itemNotFound', `archiveId ${archiveId} has no folderId ${folderId}`);
  }
  const count = filteredCount ?? folder.itemCount;
  const { noun } = KIND_STYLES[FOLDER_STYLES[folder.kind].itemKind];
  const subtitle = formatCount(count, noun) + (ORDER_SUFFIXES[folder.kind] ?? '');
  const isListed = folder.itemCount > 0 && folder.kind !== 'tasks';
  const filters = FILTERS.filter(({ folderKinds }) => folderKinds.includes(folder.kind));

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
      {count > 0 && <SelectButton selector={selector} />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={folder.name}
      subtitle={isListed ? subtitle : undefined}
      actions={isListed && actions}
      footer={
        selector.state && (
          <SelectionBar archiveId={archiveId} selector={selector} totalCount={filteredCount} />
        )
      }
    >
      {isListed && filters.length > 0 && (
        <View role="radiogroup" aria-label="Show" style={styles.filters}>
          <PillBar>
            {filters.map((filter) => (
              <Pill
                key={filter.label}
                label={filter.label}
                isSelected={filter.flag === flag}
                onPress={() => setFlag(filter.flag)}
              />
            ))}
          </PillBar>
        </View>
      )}
      <PagedEntryList
        pages={pages}
        headerStyle="monthOrInitial"
        layout={OUTGOING_FOLDER_NAME.test(folder.name) ? 'outgoing' : 'standard'}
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
            flag={pages.loaded?.query.flag}
            onShowAll={() => setFlag(undefined)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  filters: { paddingBottom: SPACING.xs },
});
