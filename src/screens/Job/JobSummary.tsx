import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ImportStepsSection } from '../../components/importSteps/ImportStepsSection';
import { Screen } from '../../components/Screen';
import { ShareOutputSheet } from '../../components/sharing/ShareOutputSheet';
import { useAppNavigation } from '../../navigation/routes';
import { hasSkippedWarning } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { formatBytes, formatCount, formatDuration } from '../../utils/format';
import { JobDetailsCard } from './JobDetailsCard';
import { JobHeadline } from './JobHeadline';
import { KindTotalsCard } from './KindTotalsCard';
import { SkippedNotice, WarningNotices } from './SummaryNotices';

export function describeConvertedItems({ processed, skipped }: Job): string {
  return processed > 0 && skipped === processed
    ? 'Every item was skipped'
    : `${formatCount(processed - skipped, 'item')} converted`;
}

export function JobSummary({ job, onDelete }: { job: Job; onDelete: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const hasWarning = hasSkippedWarning(job);
  return (
    <Screen
      title="Finished"
      subtitle={job.archiveName}
      hasBackButton={false}
      actions={<Button variant="text" label="Done" onPress={() => navigation.goBack()} />}
      footer={
        <Button icon="share-outline" label="Share or save" onPress={() => setIsSharing(true)} />
      }
    >
      <JobHeadline
        icon={hasWarning ? 'alert-circle' : 'checkmark-circle'}
        tone={hasWarning ? 'amber' : 'green'}
        title={describeConvertedItems(job)}
        detail={`${formatBytes(job.outputBytes)} in ${formatDuration(job.elapsedMs)}`}
      />
      <SkippedNotice job={job} />
      <KindTotalsCard job={job} processed={job.processed} />
      <WarningNotices job={job} />
      <ImportStepsSection job={job} />
      <JobDetailsCard job={job} onDelete={onDelete} />
      <ShareOutputSheet jobId={isSharing ? job.id : null} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
