import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DeleteExportSheet } from '../../components/exports/DeleteExportSheet';
import { Screen } from '../../components/Screen';
import { useServiceContext } from '../../contexts/AppContext';
import { playSuccessHaptic } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { deleteJob } from '../../services/export/deleteJobs';
import { getJob } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { describeConvertedItems, JobSummary } from './JobSummary';
import { RunningJob } from './RunningJob';
import { StoppedJob } from './StoppedJob';

/** Marks the end of a job that the user was watching. */
function useEndFeedback(job: Job): void {
  const wasRunning = useRef(false);
  useEffect(() => {
    if (wasRunning.current && job.state === 'done') {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(describeConvertedItems(job));
    } else if (wasRunning.current && job.state === 'failed') {
      AccessibilityInfo.announceForAccessibility('The conversion stopped');
    }
    wasRunning.current = job.state === 'running';
  }, [job]);
}

function JobView({
  jobId,
  onDelete,
}: {
  jobId: number;
  onDelete: () => Promise<void>;
}): ReactElement {
  const job = useServiceQuery(getJob, [jobId], ['jobs']);
  const [isConfirming, setIsConfirming] = useState(false);
  useEndFeedback(job);

  if (job.state === 'queued' || job.state === 'running') {
    return <RunningJob job={job} />;
  }
  const EndedJob = job.state === 'done' ? JobSummary : StoppedJob;
  return (
    <>
      <EndedJob job={job} onDelete={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteExportSheet job={job} onConfirm={onDelete} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

export function JobScreen({ navigation, route }: ScreenProps<'Job'>): ReactElement {
  const { jobId } = route.params;
  const context = useServiceContext();
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    setIsDeleted(true);
    navigation.goBack();
    await deleteJob(context, jobId);
  }

  // The screen outlives its job while it slides away.
  return isDeleted ? <Screen>{null}</Screen> : <JobView jobId={jobId} onDelete={deleteAndLeave} />;
}
