import type { ReactElement } from 'react';
import type { PressHandler } from '../../hooks/useAsyncPress';
import type { Job } from '../../types/job';
import { ConfirmSheet } from '../ConfirmSheet';

interface DeleteExportSheetProps {
  job: Job;
  onConfirm: PressHandler;
  onClose: () => void;
}

/** Files outside the app are never deleted, so such an export is only removed from the list. */
export function getDeleteExportLabel(job: Job): string {
  return job.outputLocation ? 'Remove from the list' : 'Delete export';
}

function describeDeletion({ outputLocation, isArchiveDeleted }: Job): string {
  if (outputLocation) {
    return `The finished files stay in “${outputLocation.displayName}”.`;
  }
  return isArchiveDeleted
    ? 'Its files are deleted from Mailtrunk, and its archive is no longer here to make them again. Copies that you shared or saved are kept.'
    : 'Its files are deleted from Mailtrunk. The archive, and copies that you shared or saved, are kept.';
}

export function DeleteExportSheet({ job, ...props }: DeleteExportSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      isVisible
      title={job.outputLocation ? 'Remove this export from the list?' : 'Delete this export?'}
      message={describeDeletion(job)}
      confirmLabel={job.outputLocation ? 'Remove' : 'Delete'}
    />
  );
}
