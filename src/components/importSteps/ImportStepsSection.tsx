import type { ReactElement } from 'react';
import type { IconName } from '../../constants/itemKinds';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/routes';
import { listReportFolders } from '../../services/export/jobQueries';
import {
  listImportGuides,
  type ImportDestination,
  type ImportGuide,
} from '../../services/importSteps/importGuides';
import { listImportWarnings } from '../../services/importSteps/importWarnings';
import type { Job } from '../../types/job';
import { Card } from '../Card';
import { Row } from '../Row';
import { Section } from '../Section';

const DESTINATION_ICONS: Record<ImportDestination, IconName> = {
  appleMail: 'mail-outline',
  thunderbird: 'laptop-outline',
  calendar: 'calendar-outline',
  contacts: 'people-outline',
  notes: 'document-text-outline',
};

function describeGuide({ phoneSteps, computerName, computerSteps }: ImportGuide): string {
  return phoneSteps
    ? `On this device or your ${computerName}`
    : `On your ${computerName}, in ${computerSteps.length} steps`;
}

/** Links to the steps for each app that can import the job's output. */
export function ImportStepsSection({ job }: { job: Job }): ReactElement | null {
  const navigation = useAppNavigation();
  const folders = useServiceQuery(listReportFolders, [job.id], ['jobs']);
  const guides = listImportGuides(job);
  if (guides.length === 0) {
    return null;
  }
  return (
    <Section title="Next: import it">
      <Card>
        {guides.map((guide) => {
          const { destination } = guide;
          const [warning] = listImportWarnings(destination, job, folders);
          return (
            <Row
              key={destination}
              icon={warning ? 'warning-outline' : DESTINATION_ICONS[destination]}
              tone={warning ? 'amber' : 'blue'}
              title={`Into ${guide.appName}`}
              caption={warning?.title ?? describeGuide(guide)}
              onPress={() => navigation.navigate('ImportSteps', { jobId: job.id, destination })}
            />
          );
        })}
      </Card>
    </Section>
  );
}
