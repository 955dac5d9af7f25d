import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { getEndTitle } from '../../components/exports/jobTitles';
import { Icon } from '../../components/Icon';
import { ImportStepsSection } from '../../components/importSteps/ImportStepsSection';
import { Headline } from '../../components/layout/Headline';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShareOutputSheet } from '../../components/sharing/ShareOutputSheet';
import { useAppNavigation } from '../../navigation/routes';
import { hasSkippedWarning } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { formatBytes, formatCount, formatDuration, formatNumber } from '../../utils/format';
import { JobDetailsCard } from './JobDetailsCard';
import { KindTotalsCard } from './KindTotalsCard';
import { SkippedNotice, WarningNotices } from './SummaryNotices';

function isEveryItemSkipped({ processed, skipped }: Job): boolean {
  return processed > 0 && skipped === processed;
}

export function describeConvertedItems(job: Job): string {
  if (isEveryItemSkipped(job)) {
    return 'Every item was skipped';
  }
  const totalText = `${formatCount(job.processed, 'item')} converted`;
  return job.skipped > 0
    ? `${formatNumber(job.processed - job.skipped)} of ${totalText}`
    : totalText;
}

export function JobSummary({ job, onDelete }: { job: Job; onDelete: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const hasWarning = hasSkippedWarning(job);
  const hasOutput = !isEveryItemSkipped(job);
  const openReport = (): void => navigation.navigate('JobReport', { jobId: job.id });
  return (
    <Screen
      title={getEndTitle(job)}
      subtitle={job.archiveName}
      hasBackButton={false}
      actions={<Button variant="text" label="Done" onPress={() => navigation.goBack()} />}
      footer={
        hasOutput ? (
          <Button icon="share-outline" label="Share or save" onPress={() => setIsSharing(true)} />
        ) : (
          <Button label="See why" onPress={openReport} />
        )
      }
    >
      <Headline
        illustration={
          <Icon
            name={hasWarning ? 'alert-circle' : 'checkmark-circle'}
            tone={hasWarning ? 'amber' : 'green'}
            size={64}
          />
        }
        title={describeConvertedItems(job)}
        caption={
          hasOutput
            ? `${formatBytes(job.outputBytes)} in ${formatDuration(job.elapsedMs)}`
            : 'Keep them in Outlook for now.'
        }
      />
      {hasOutput && <SkippedNotice job={job} onOpenReport={openReport} />}
      <WarningNotices job={job} onOpenReport={openReport} />
      <KindTotalsCard job={job} processed={job.processed}>
        <Row
          tileIcon="clipboard"
          tone="neutral"
          title="Conversion report"
          caption="Counts, folder by folder"
          onPress={openReport}
        />
      </KindTotalsCard>
      <ImportStepsSection job={job} />
      <Section title="This export">
        <JobDetailsCard job={job} onDelete={onDelete} />
      </Section>
      <ShareOutputSheet jobId={isSharing ? job.id : null} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
