import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { OUTPUT_NAMES } from '../../services/export/jobMessages';
import { listReportFolders } from '../../services/export/jobQueries';
import {
  filterOutputsByKind,
  sumFoldersByKind,
  type KindTotal,
} from '../../services/export/kindTotals';
import type { Job } from '../../types/job';
import { formatCount, formatNumber } from '../../utils/format';

function describeOutputs(job: Job, { kind }: KindTotal): string {
  const formats = filterOutputsByKind(job.outputs, kind)
    .map((output) => OUTPUT_NAMES[output])
    .join(', ');
  const groupCount = kind === 'contacts' ? job.writtenCounts.group : 0;
  return groupCount > 0 ? `${formats} · includes ${formatCount(groupCount, 'group')}` : formats;
}

function renderStatus(job: Job, { processed, total, skipped }: KindTotal): ReactNode {
  if (processed < total) {
    return null;
  }
  return job.state === 'done' && skipped > 0 ? (
    <Icon name="warning" tone="amber" />
  ) : (
    <Icon name="checkmark-circle" tone="green" />
  );
}

interface KindTotalsCardProps {
  job: Job;
  processed: number;
  /** Rows below the totals. */
  children?: ReactNode;
}

/** One row per type, with how many of its items are done. */
export function KindTotalsCard({
  job,
  processed,
  children,
}: KindTotalsCardProps): ReactElement | null {
  const folders = useServiceQuery(listReportFolders, [job.id], ['jobs']);
  const kindTotals = sumFoldersByKind(folders, processed);
  if (kindTotals.length === 0) {
    return null;
  }
  return (
    <Card>
      {kindTotals.map((kindTotal) => {
        const { icon, tone, typeLabel } = KIND_STYLES[FOLDER_STYLES[kindTotal.kind].itemKind];
        const doneCount = kindTotal.processed - (job.state === 'done' ? kindTotal.skipped : 0);
        const totalText = formatNumber(kindTotal.total);
        return (
          <Row
            key={kindTotal.kind}
            tileIcon={icon}
            tone={tone}
            title={typeLabel}
            caption={job.state === 'done' ? describeOutputs(job, kindTotal) : undefined}
            value={
              doneCount === kindTotal.total
                ? totalText
                : `${formatNumber(doneCount)} of ${totalText}`
            }
            trailing={renderStatus(job, kindTotal)}
          />
        );
      })}
      {children}
    </Card>
  );
}
