import type { ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { showErrorToast, showSuccessToast } from '../../hooks/feedback';
import { deleteArchive } from '../../services/archives/deleteArchive';
import { useServiceState } from '../../stores/serviceStore';
import type { Archive } from '../../types/model';
import { formatBytes } from '../../utils/format';
import { ActionSheet } from '../ActionSheet';
import { ConfirmSheet } from '../ConfirmSheet';
import { RenameArchiveSheet } from './RenameArchiveSheet';

export type ArchiveSheet = 'menu' | 'rename' | 'delete';

interface ArchiveSheetsProps {
  archive: Archive;
  openSheet: ArchiveSheet | null;
  onChange: (openSheet: ArchiveSheet | null) => void;
  /** Called just before the archive is removed. */
  onDelete?: () => void;
}

/** An archive's menu, and the sheets that rename and delete it. */
export function ArchiveSheets({
  archive,
  openSheet,
  onChange,
  onDelete,
}: ArchiveSheetsProps): ReactElement {
  const context = useServiceContext();
  const isConverting = useServiceState(({ jobProgress }) =>
    Object.values(jobProgress).some(({ archiveId }) => archiveId === archive.id),
  );
  const closeSheet = (): void => onChange(null);

  /** The archive leaves the list at once, so the sheet does not wait for the deletion. */
  function startDeletion(): void {
    onDelete?.();
    deleteArchive(context, archive.id).then(
      () => showSuccessToast('Archive deleted'),
      showErrorToast,
    );
  }

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={archive.displayName}
        onClose={closeSheet}
        actions={[
          { title: 'Rename', icon: 'create-outline', onPress: () => onChange('rename') },
          {
            title: 'Delete archive',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange('delete'),
          },
        ]}
      />
      <RenameArchiveSheet
        isVisible={openSheet === 'rename'}
        archive={archive}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={`Delete “${archive.displayName}”?`}
        message={
          `This removes Mailtrunk’s copy (${formatBytes(archive.sourceSize)}) and its search index` +
          `${isConverting ? ', and stops its conversion' : ''}. ` +
          'Your original file and finished exports are kept.'
        }
        confirmLabel="Delete archive"
        onConfirm={startDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
