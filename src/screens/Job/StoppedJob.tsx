import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServiceContext } from '../../contexts/AppContext';
import { useAppNavigation } from '../../navigation/routes';
import { getCodeMessage, type UserMessage } from '../../services/errorMessages';
import { canResumeJob } from '../../services/export/jobQueries';
import { resumeJob } from '../../services/export/startJob';
import type { Job } from '../../types/job';
import { formatCount, formatNumber } from '../../utils/format';
import { JobDetailsCard } from './JobDetailsCard';
import { JobHeadline } from './JobHeadline';
import { KindTotalsCard } from './KindTotalsCard';

function getStopMessage({ isArchiveDeleted, errorCode }: Job): UserMessage | null {
  if (isArchiveDeleted) {
    return getCodeMessage('archiveNotFound');
  }
  if (errorCode === 'accessDenied') {
    return getCodeMessage('outputLocationMissing');
  }
  return errorCode === null || errorCode === 'cancelled' ? null : getCodeMessage(errorCode);
}

/** A cancelled or failed job, with the way on. */
export function StoppedJob({ job, onDelete }: { job: Job; onDelete: () => void }): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const isFailed = job.state === 'failed';
  const canResume = canResumeJob(job);
  const message = getStopMessage(job);
  const footer = !job.isArchiveDeleted && (
    <>
      {canResume && (
        <Button icon="play" label="Resume" onPress={() => resumeJob(context, job.id)} />
      )}
      <Button
        variant={canResume ? 'text' : 'primary'}
        label={job.outputLocation && isFailed ? 'Start again somewhere else' : 'Start again'}
        onPress={() => navigation.replace('Convert', { archiveId: job.archiveId })}
      />
    </>
  );
  return (
    <Screen title={isFailed ? 'Stopped' : 'Cancelled'} subtitle={job.archiveName} footer={footer}>
      <JobHeadline
        icon={isFailed ? 'alert-circle' : 'pause-circle'}
        tone={isFailed ? 'red' : 'amber'}
        title={`${formatNumber(job.processed)} of ${formatCount(job.total, 'item')} done`}
        detail={canResume ? 'Resume picks up from here.' : 'This conversion cannot be resumed.'}
      />
      {message && <Notice severity="error" title={message.title} detail={message.advice} />}
      <KindTotalsCard job={job} processed={job.processed} />
      <JobDetailsCard job={job} onDelete={onDelete} />
    </Screen>
  );
}
