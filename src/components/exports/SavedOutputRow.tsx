import type { ReactElement } from 'react';
import type { Job } from '../../types/job';
import { Row } from '../Row';
import { getOutputLocationName } from './OutputLocationSheet';

/** Names the directory that holds the output of a finished job. */
export function SavedOutputRow({ job }: { job: Job }): ReactElement {
  return (
    <Row
      icon="folder-open-outline"
      tone="neutral"
      title={`Saved in ${getOutputLocationName(job.outputLocation)}`}
      caption={job.outputPath}
    />
  );
}
