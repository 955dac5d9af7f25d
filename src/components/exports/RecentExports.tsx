import { useState, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { showSuccessToast } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { deleteJob } from '../../services/export/deleteJobs';
import { listRecentJobs } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { formatCount } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { ShareOutputSheet } from '../sharing/ShareOutputSheet';
import { DeleteExportSheet } from './DeleteExportSheet';
import { RecentExportRow } from './RecentExportRow';

const COLLAPSED_COUNT = 3;

/** The exports of every archive, newest first. It renders nothing while there are none. */
export function RecentExports(): ReactElement | null {
  const context = useServiceContext();
  const jobs = useServiceQuery(listRecentJobs, [], ['jobs']);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sharedJobId, setSharedJobId] = useState<number | null>(null);
  const [jobToDelete, setJobToDelete] = useState<Job | null>(null);

  async function deleteExport(job: Job): Promise<void> {
    await deleteJob(context, job.id);
    showSuccessToast(job.outputLocation ? 'Export removed' : 'Export deleted');
  }

  if (jobs.length === 0) {
    return null;
  }
  return (
    <Section title="Recent exports">
      <Card>
        {(isExpanded ? jobs : jobs.slice(0, COLLAPSED_COUNT)).map((job) => (
          <RecentExportRow
            key={job.id}
            job={job}
            onShare={() => setSharedJobId(job.id)}
            onDelete={() => setJobToDelete(job)}
          />
        ))}
      </Card>
      {jobs.length > COLLAPSED_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${formatCount(jobs.length, 'export')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <ShareOutputSheet jobId={sharedJobId} onClose={() => setSharedJobId(null)} />
      {jobToDelete && (
        <DeleteExportSheet
          job={jobToDelete}
          onConfirm={() => deleteExport(jobToDelete)}
          onClose={() => setJobToDelete(null)}
        />
      )}
    </Section>
  );
}
