import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { getDeleteExportLabel } from '../../components/exports/DeleteExportSheet';
import { SavedOutputRow } from '../../components/exports/SavedOutputRow';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../navigation/routes';
import type { Job } from '../../types/job';

export function JobDetailsCard({
  job,
  onDelete,
}: {
  job: Job;
  onDelete: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      {job.state === 'done' && <SavedOutputRow job={job} />}
      <Row
        icon="list-outline"
        title="View log"
        onPress={() => navigation.navigate('JobLog', { jobId: job.id })}
      />
      <Row
        icon="trash-outline"
        title={getDeleteExportLabel(job)}
        isDestructive
        trailing={null}
        onPress={onDelete}
      />
    </Card>
  );
}
