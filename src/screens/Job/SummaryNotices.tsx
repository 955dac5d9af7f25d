import type { ReactElement } from 'react';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { PreviewOnlyNotice } from '../../components/archives/PreviewOnlyNotice';
import { Notice } from '../../components/Notice';
import { hasSkippedWarning } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { formatCount } from '../../utils/format';

interface SummaryNoticeProps {
  job: Job;
  onOpenReport: () => void;
}

export function SkippedNotice({ job, onOpenReport }: SummaryNoticeProps): ReactElement | null {
  const action = { label: 'Details', onPress: onOpenReport };
  if (job.skipped === 0) {
    return null;
  }
  const title = `${formatCount(job.skipped, 'item was', 'items were')} skipped`;
  return hasSkippedWarning(job) ? (
    <Notice
      severity="error"
      title={title}
      detail="That is more than 5%. Check why before you delete anything from Outlook."
      action={action}
    />
  ) : (
    <Notice severity="warning" title={title} action={action} />
  );
}

/** Describes the content that is missing from the converted items. */
export function WarningNotices({ job, onOpenReport }: SummaryNoticeProps): ReactElement {
  const action = { label: 'Details', onPress: onOpenReport };
  const { lostAttachmentCount, previewOnlyCount, warningCount } = job;
  const otherCount = warningCount - lostAttachmentCount - previewOnlyCount;
  return (
    <>
      {job.isArchiveIncomplete && <IncompleteNotice />}
      {lostAttachmentCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(lostAttachmentCount, 'attachment is', 'attachments are')} missing or damaged`}
          action={action}
        />
      )}
      {previewOnlyCount > 0 && <PreviewOnlyNotice mailCount={previewOnlyCount} />}
      {otherCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(otherCount, otherCount < warningCount ? 'other warning' : 'warning')} to check`}
          action={action}
        />
      )}
    </>
  );
}
