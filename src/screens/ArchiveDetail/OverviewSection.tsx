import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import type { ArchiveDetails } from '../../services/archives/archiveQueries';
import type { Archive } from '../../types/model';
import { formatDate } from '../../utils/format';
import { MailPerYearChart } from './MailPerYearChart';
import { SizeBreakdown } from './SizeBreakdown';
import { listYearBars } from './yearBars';

const VERSION_TEXTS: Record<Archive['outlookVersion'], string> = {
  '2011': 'Looks like an export from Outlook for Mac 2011. ',
  '2016plus': 'Looks like an export from Outlook for Mac 2016 or later. ',
  unknown: '',
};

export function OverviewSection({ archive, overview }: ArchiveDetails): ReactElement {
  const bars = listYearBars(overview.mailPerYear);
  return (
    <Section
      title="Overview"
      footnote={`${VERSION_TEXTS[archive.outlookVersion]}Added ${formatDate(archive.importedAt)}.`}
    >
      {bars.length > 0 && <MailPerYearChart bars={bars} />}
      <SizeBreakdown overview={overview} />
    </Section>
  );
}
