import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LogEntryRow } from '../../components/exports/LogEntryRow';
import { CardList } from '../../components/layout/CardList';
import { Row } from '../../components/Row';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listJobLog } from '../../services/export/jobQueries';
import type { JobLogEntry } from '../../types/job';

const INITIAL_LIMIT = 100;

const EMPTY_MESSAGES = {
  skipped: {
    title: 'Nothing was skipped',
    caption: 'An item that cannot be converted is named here.',
  },
  warning: {
    title: 'No warnings',
    caption: 'A missing attachment or a guessed value is named here.',
  },
};

interface LogListProps {
  jobId: number;
  severity: JobLogEntry['severity'];
  header: ReactElement;
  hasBottomInset: boolean;
}

export function LogList({ jobId, severity, ...listProps }: LogListProps): ReactElement {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const entries = useServiceQuery(listJobLog, [jobId, severity, limit], ['jobs']);
  return (
    <CardList
      {...listProps}
      rows={entries}
      getKey={({ id }) => id}
      renderRow={({ entry, folderPath }) => <LogEntryRow entry={entry} folderPath={folderPath} />}
      onEndReached={() => setLimit(Math.max(limit, entries.length * 2))}
      emptyState={
        <Card>
          <Row tileIcon="checkmark" tone="green" {...EMPTY_MESSAGES[severity]} />
        </Card>
      }
    />
  );
}
