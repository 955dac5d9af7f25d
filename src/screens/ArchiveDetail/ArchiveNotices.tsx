import type { ReactElement } from 'react';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Notice } from '../../components/Notice';
import { KIND_STYLES } from '../../constants/itemKinds';
import type { ArchiveDetails } from '../../services/archives/archiveQueries';
import { formatCount, formatList } from '../../utils/format';

/** Says what the archive lacks, which its counts alone would hide. */
export function ArchiveWarnings({ archive, overview }: ArchiveDetails): ReactElement {
  return (
    <>
      {archive.isIncomplete && <IncompleteNotice />}
      {overview.damagedItemCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(overview.damagedItemCount, 'item')} may be damaged`}
          detail="Converting keeps what can be read, and its log names each one."
        />
      )}
      {archive.previewOnlyCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(archive.previewOnlyCount, 'email has', 'emails have')} only a preview`}
          detail="Outlook had not downloaded the full text. Let it finish syncing, then export again."
        />
      )}
    </>
  );
}

/** Tasks and contact groups are in none of the four counts. */
export function UncountedItemsNotice({ archive }: ArchiveDetails): ReactElement | null {
  const uncountedKinds = [
    { kind: 'task', count: archive.taskCount, outcome: 'tasks with Calendar' } as const,
    { kind: 'group', count: archive.groupCount, outcome: 'groups with Contacts' } as const,
  ].filter(({ count }) => count > 0);
  if (uncountedKinds.length === 0) {
    return null;
  }
  return (
    <Notice
      severity="info"
      title={`Also holds ${formatList(
        uncountedKinds.map(({ kind, count }) => formatCount(count, KIND_STYLES[kind].noun)),
      )}`}
      detail={`Mailtrunk converts ${formatList(uncountedKinds.map(({ outcome }) => outcome))}.`}
    />
  );
}
