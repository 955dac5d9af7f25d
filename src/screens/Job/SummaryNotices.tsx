import type { ReactElement } from 'react';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { hasSkippedWarning } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { formatCount } from '../../utils/format';

/** Says everything that the output lacks. */
export function SummaryNotices({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const { skipped, lostAttachmentCount, previewOnlyCount } = job;
  const otherWarningCount = job.warningCount - lostAttachmentCount - previewOnlyCount;
  const action = {
    label: 'Details',
    onPress: () => navigation.navigate('JobReport', { jobId: job.id }),
  };
  return (
    <>
      {skipped > 0 && (
        <Notice
          severity={hasSkippedWarning(job) ? 'error' : 'warning'}
          title={`${formatCount(skipped, 'item was', 'items were')} skipped`}
          detail={
            hasSkippedWarning(job)
              ? 'That is more than 5%. Keep your Outlook data until you have checked why.'
              : undefined
          }
          action={action}
        />
      )}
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
      {otherWarningCount > 0 && (
        <Notice
          severity="info"
          title={`${formatCount(otherWarningCount, 'detail')} may differ from Outlook`}
          action={action}
        />
      )}
    </>
  );
}
