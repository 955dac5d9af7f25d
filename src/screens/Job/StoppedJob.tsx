import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { getEndTitle } from '../../components/exports/jobTitles';
import { Icon } from '../../components/Icon';
import { CenteredContent } from '../../components/layout/CenteredContent';
import { Headline } from '../../components/layout/Headline';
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

/** A cancelled or failed job, with the actions that continue or repeat it. */
export function StoppedJob({ job, onDelete }: { job: Job; onDelete: () => void }): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const isFailed = job.state === 'failed';
  const canResume = canResumeJob(job);
  const message = getStopMessage(job);
  // Convert cannot repeat a selection, which is made in its own list.
  const canRestart = !job.isArchiveDeleted && !job.isSelection;
  const footer = (canResume || canRestart) && (
    <>
      {canResume && (
        <Button icon="play" label="Resume" onPress={() => resumeJob(context, job.id)} />
      )}
      {canRestart && (
        <Button
          variant={canResume ? 'text' : 'primary'}
          label="Start again"
          onPress={() => navigation.replace('Convert', { archiveId: job.archiveId })}
        />
      )}
    </>
  );
  return (
    <Screen title={getEndTitle(job)} subtitle={job.archiveName} footer={footer}>
      <CenteredContent>
        <Headline
          illustration={
            <Icon
              name={isFailed ? 'alert-circle' : 'pause-circle'}
              tone={isFailed ? 'red' : 'amber'}
              size={64}
            />
          }
          title={`${formatNumber(job.processed)} of ${formatCount(job.total, 'item')} done`}
          caption={canResume ? 'Resume picks up from here.' : 'This conversion cannot be resumed.'}
        />
        {message && <Notice severity="error" title={message.title} detail={message.advice} />}
        <KindTotalsCard job={job} processed={job.processed} />
        <JobDetailsCard job={job} onDelete={onDelete} />
      </CenteredContent>
    </Screen>
  );
}
