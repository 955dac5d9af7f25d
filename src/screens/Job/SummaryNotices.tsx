import type { ReactElement } from 'react';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { hasSkippedWarning } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { formatCount } from '../../utils/format';

function useReportAction(jobId: number): { label: string; onPress: () => void } {
  const navigation = useAppNavigation();
  return { label: 'Details', onPress: () => navigation.navigate('JobReport', { jobId }) };
}

export function SkippedNotice({ job }: { job: Job }): ReactElement | null {
  const action = useReportAction(job.id);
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

/** Says what the converted items lack. */
export function WarningNotices({ job }: { job: Job }): ReactElement {
  const action = useReportAction(job.id);
  const { lostAttachmentCount, previewOnlyCount, warningCount } = job;
  const otherCount = warningCount - lostAttachmentCount - previewOnlyCount;
  return (
    <>
      {job.isArchiveIncomplete && <IncompleteNotice />}
      {lostAttachmentCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(lostAttachmentCount, 'attachment is', 'attachments are')} missing or damaged in the archive`}
          action={action}
        />
      )}
      {previewOnlyCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(previewOnlyCount, 'email has', 'emails have')} only a preview`}
          detail="Let Outlook finish syncing, then export again to get the whole text."
          action={action}
        />
      )}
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
