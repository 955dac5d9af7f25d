import type { ReactElement } from 'react';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { PreviewOnlyNotice } from '../../components/archives/PreviewOnlyNotice';
import { Notice } from '../../components/Notice';
import { KIND_STYLES } from '../../constants/itemKinds';
import type { ArchiveDetails } from '../../services/archives/archiveQueries';
import { formatCount, formatList } from '../../utils/format';

/** Describes the missing content of the archive, which its counts do not show. */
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
      {archive.previewOnlyCount > 0 && <PreviewOnlyNotice mailCount={archive.previewOnlyCount} />}
    </>
  );
}

/** Tasks and contact groups are in none of the four counts. */
export function UncountedItemsNotice({ archive }: ArchiveDetails): ReactElement | null {
  const uncountedKinds = [
    { kind: 'task', count: archive.taskCount, outcome: 'tasks under Calendar' } as const,
    { kind: 'group', count: archive.groupCount, outcome: 'groups under Contacts' } as const,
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
      detail={`Convert includes ${formatList(uncountedKinds.map(({ outcome }) => outcome))}.`}
    />
  );
}
