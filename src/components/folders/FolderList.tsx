import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Folder } from '../../types/model';
import { buildFolderTree } from '../../utils/folderTree';
import { Section } from '../Section';
import { getAccountLabel, sortFoldersForDisplay } from './folderAppearance';
import { listFolderRows, type FolderListRow, type FolderRowData } from './folderListRows';
import { FolderRow } from './FolderRow';

/** A longer tree starts collapsed. */
const MAX_EXPANDED_FOLDER_COUNT = 30;

interface FolderListProps {
  folders: readonly Folder[];
  /** Heads the list. Without it, each account's name heads its folders. */
  title?: string;
  header?: ReactElement;
  footer?: ReactElement;
  bottomInset?: number;
  /** Makes the rows checkboxes. */
  getCheckedState?: (row: FolderRowData) => boolean | 'mixed';
  onPressFolder: (row: FolderRowData) => void;
}

function getRowKey(row: FolderListRow): string {
  return row.type === 'account' ? `account ${row.accountName}` : `folder ${row.node.folder.id}`;
}

/** The folder tree of an archive, one card per account. It scrolls, so it must fill its parent. */
export function FolderList({
  folders,
  title,
  header,
  footer,
  bottomInset = 0,
  getCheckedState,
  onPressFolder,
}: FolderListProps): ReactElement {
  const [expansionById, setExpansionById] = useState<Record<number, boolean>>({});
  const roots = useMemo(() => buildFolderTree(sortFoldersForDisplay(folders)), [folders]);
  const startsExpanded = folders.length <= MAX_EXPANDED_FOLDER_COUNT;
  const rows = useMemo(
    () =>
      listFolderRows(
        roots,
        ({ folder }, depth) => expansionById[folder.id] ?? (startsExpanded && depth === 0),
      ),
    [roots, expansionById, startsExpanded],
  );

  function renderRow(row: FolderListRow, index: number): ReactElement {
    if (row.type === 'account') {
      const accountLabel = getAccountLabel(row.accountName);
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          {title !== undefined && index === 0 ? (
            <Section title={title} detail={accountLabel} />
          ) : (
            <Section title={accountLabel} />
          )}
        </View>
      );
    }
    const { folder, children } = row.node;
    const toggleExpanded = (): void =>
      setExpansionById((current) => ({ ...current, [folder.id]: !row.isExpanded }));
    // Tasks have no list, and a folder that holds only subfolders would open an empty one.
    const openFolder = folder.kind === 'tasks' ? undefined : () => onPressFolder(row);
    const pressAction = folder.itemCount === 0 && children.length > 0 ? toggleExpanded : openFolder;
    return (
      <FolderRow
        row={row}
        isChecked={getCheckedState?.(row)}
        onPress={getCheckedState ? () => onPressFolder(row) : pressAction}
        onToggleExpanded={toggleExpanded}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.lg + bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  laterHeading: { paddingTop: SPACING.lg },
});
