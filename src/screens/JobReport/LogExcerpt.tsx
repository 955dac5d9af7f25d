import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LogEntryRow } from '../../components/exports/LogEntryRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/routes';
import { listJobLog } from '../../services/export/jobQueries';
import type { JobLogEntry } from '../../types/job';

const EXCERPT_LENGTH = 4;

interface LogExcerptProps {
  jobId: number;
  severity: JobLogEntry['severity'];
  title: string;
}

/** The first log entries of one severity, with a link to the rest. */
export function LogExcerpt({ jobId, severity, title }: LogExcerptProps): ReactElement | null {
  const navigation = useAppNavigation();
  const entries = useServiceQuery(listJobLog, [jobId, severity, EXCERPT_LENGTH + 1], ['jobs']);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        {entries.slice(0, EXCERPT_LENGTH).map(({ id, entry, folderPath }) => (
          <LogEntryRow key={id} entry={entry} folderPath={folderPath} />
        ))}
        {entries.length > EXCERPT_LENGTH && (
          <Row
            title={severity === 'skipped' ? 'All skipped items' : 'All warnings'}
            onPress={() => navigation.navigate('JobLog', { jobId, severity })}
          />
        )}
      </Card>
    </Section>
  );
}
