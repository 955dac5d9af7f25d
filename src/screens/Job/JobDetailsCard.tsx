import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { getDeleteExportLabel } from '../../components/exports/DeleteExportSheet';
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
      {job.state === 'done' && (
        <Row
          icon="clipboard-outline"
          title="Conversion report"
          caption="Check the counts, folder by folder"
          onPress={() => navigation.navigate('JobReport', { jobId: job.id })}
        />
      )}
      <Row
        icon="list-outline"
        title="View log"
        onPress={() => navigation.navigate('JobLog', { jobId: job.id })}
      />
      {job.state === 'done' && (
        <Row
          icon="folder-open-outline"
          title={`Saved in ${job.outputLocation?.displayName ?? 'Mailtrunk'}`}
          caption={job.outputPath}
        />
      )}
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
