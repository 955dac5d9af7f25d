import type { ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { useAppNavigation } from '../../navigation/routes';
import { retrySkippedItems } from '../../services/export/startJob';
import type { Job } from '../../types/job';
import { Button } from '../Button';

export function canRetrySkipped(job: Job): boolean {
  return job.state === 'done' && job.skipped > 0 && !job.isArchiveDeleted;
}

export function RetrySkippedButton({ jobId }: { jobId: number }): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();

  async function startRetryJob(): Promise<void> {
    const job = await retrySkippedItems(context, jobId);
    navigation.replace('Job', { jobId: job.id });
  }

  return <Button icon="refresh" label="Retry skipped" onPress={startRetryJob} />;
}
