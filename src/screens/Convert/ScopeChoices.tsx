import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DateRangeSheet } from '../../components/dates/DateRangeSheet';
import { describeDateRange } from '../../components/dates/describeDateRange';
import { getOverviewRange } from '../../components/dates/overviewRange';
import { OutputLocationRow } from '../../components/exports/OutputLocationRow';
import { FolderPickerSheet } from '../../components/folders/FolderPickerSheet';
import { Row } from '../../components/Row';
import { useServiceContext } from '../../contexts/AppContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { findArchiveDetails } from '../../services/archives/archiveQueries';
import type { JobScope } from '../../types/job';
import type { Folder } from '../../types/model';
import type { OutputLocation } from '../../types/platform';
import { formatCount } from '../../utils/format';

interface ScopeChoicesProps {
  scope: JobScope;
  onScopeChange: (scope: JobScope) => void;
  location: OutputLocation | null;
  onLocationChange: (location: OutputLocation | null) => void;
}

function describeFolders(folders: Folder[], folderIds: number[] | undefined): string {
  if (!folderIds) {
    return 'All folders';
  }
  const onlyFolder = folderIds.length === 1 && folders.find(({ id }) => id === folderIds[0]);
  return onlyFolder ? onlyFolder.name : formatCount(folderIds.length, 'folder');
}

/** Which items to convert, and where to. */
export function ScopeChoices({
  scope,
  onScopeChange,
  location,
  onLocationChange,
}: ScopeChoicesProps): ReactElement {
  const { archiveId, scopeFolderIds, dateRange = null } = scope;
  const { outputLocations } = useServiceContext();
  const details = useServiceQuery(findArchiveDetails, [archiveId]);
  const folders = details?.folders ?? [];
  const [openSheet, setOpenSheet] = useState<'folders' | 'dates' | null>(null);
  return (
    <>
      <Card>
        <Row
          icon="folder-outline"
          title="Folders"
          value={describeFolders(folders, scopeFolderIds)}
          onPress={() => setOpenSheet('folders')}
        />
        <Row
          icon="time-outline"
          title="Dates"
          caption={dateRange ? `${describeDateRange(dateRange)}\nContacts are always included` : ''}
          value={dateRange ? undefined : describeDateRange(null)}
          onPress={() => setOpenSheet('dates')}
        />
        {outputLocations.isSupported && (
          <OutputLocationRow location={location} onChange={onLocationChange} />
        )}
      </Card>
      <FolderPickerSheet
        isVisible={openSheet === 'folders'}
        archiveId={archiveId}
        selectedFolderIds={scopeFolderIds ?? null}
        onChange={(folderIds) =>
          onScopeChange({ ...scope, scopeFolderIds: folderIds ?? undefined })
        }
        onClose={() => setOpenSheet(null)}
      />
      <DateRangeSheet
        isVisible={openSheet === 'dates'}
        value={dateRange}
        span={details && getOverviewRange(details.overview)}
        onChange={(range) => onScopeChange({ ...scope, dateRange: range ?? undefined })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
