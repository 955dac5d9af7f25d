import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { playSelectionHaptic } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listFolders } from '../../services/archives/archiveQueries';
import { flattenFolderTree } from '../../utils/folderTree';
import { formatCount } from '../../utils/format';
import { Button } from '../Button';
import { Card, Separator } from '../Card';
import { Checkbox } from '../Checkbox';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { FolderList } from './FolderList';
import type { FolderRowData } from './folderListRows';

interface FolderPickerSheetProps {
  isVisible: boolean;
  archiveId: number;
  /** Null means every folder. A folder's ID does not include its subfolders. */
  selectedFolderIds: number[] | null;
  /** Called with the confirmed choice, which is never empty. */
  onChange: (folderIds: number[] | null) => void;
  onClose: () => void;
}

function listSubtreeIds(row: FolderRowData): number[] {
  return flattenFolderTree([row.node]).map((folder) => folder.id);
}

function FolderPicker({
  archiveId,
  selectedFolderIds,
  onChange,
  onClose,
}: Omit<FolderPickerSheetProps, 'isVisible'>): ReactElement {
  const folders = useServiceQuery(listFolders, [archiveId]);
  const allIds = folders.map((folder) => folder.id);
  const [selectedIds, setSelectedIds] = useState(() => new Set(selectedFolderIds ?? allIds));
  const isAllSelected = selectedIds.size === folders.length;

  /** A row whose subfolders are hidden is checked only when they are too. */
  function getCheckedState(row: FolderRowData): boolean | 'mixed' {
    const subtreeIds = listSubtreeIds(row);
    const shownIds = row.isExpanded ? [row.node.folder.id] : subtreeIds;
    if (shownIds.every((id) => selectedIds.has(id))) {
      return true;
    }
    return subtreeIds.some((id) => selectedIds.has(id)) && 'mixed';
  }

  function toggleSubtree(row: FolderRowData): void {
    playSelectionHaptic();
    const nextIds = new Set(selectedIds);
    const wasChecked = getCheckedState(row) === true;
    listSubtreeIds(row).forEach((id) => (wasChecked ? nextIds.delete(id) : nextIds.add(id)));
    setSelectedIds(nextIds);
  }

  function toggleAllFolders(): void {
    playSelectionHaptic();
    setSelectedIds(new Set(isAllSelected ? [] : allIds));
  }

  function confirmChoice(): void {
    onChange(isAllSelected ? null : allIds.filter((id) => selectedIds.has(id)));
    onClose();
  }

  const overallState = isAllSelected || (selectedIds.size > 0 && 'mixed');
  const selectionLabel = isAllSelected ? 'all folders' : formatCount(selectedIds.size, 'folder');
  const isEmptyChoice = selectedIds.size === 0 && !isAllSelected;
  return (
    <>
      <FolderList
        folders={folders}
        header={
          <Card>
            <Row
              role="checkbox"
              aria-checked={overallState}
              leading={<Checkbox isChecked={overallState} />}
              title="All folders"
              trailing={null}
              onPress={toggleAllFolders}
            />
          </Card>
        }
        getCheckedState={getCheckedState}
        onPressFolder={toggleSubtree}
      />
      <Separator />
      <View style={styles.footer}>
        <Button
          label={isEmptyChoice ? 'Choose a folder' : `Use ${selectionLabel}`}
          isDisabled={isEmptyChoice}
          onPress={confirmChoice}
        />
      </View>
    </>
  );
}

export function FolderPickerSheet({
  isVisible,
  ...pickerProps
}: FolderPickerSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Folders" isFullHeight onClose={pickerProps.onClose}>
      <FolderPicker {...pickerProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
