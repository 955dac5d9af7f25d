import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SavedOutputRow } from '../../components/exports/SavedOutputRow';
import { Notice } from '../../components/Notice';
import { NumberedStep } from '../../components/NumberedStep';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShareOutputSheet } from '../../components/sharing/ShareOutputSheet';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { getJob, listReportFolders } from '../../services/export/jobQueries';
import { listImportGuides } from '../../services/importSteps/importGuides';
import { listImportWarnings } from '../../services/importSteps/importWarnings';

function StepSection({ title, steps }: { title: string; steps: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Card isPadded>
        {steps.map((step, index) => (
          <NumberedStep key={step} number={index + 1}>
            {step}
          </NumberedStep>
        ))}
      </Card>
    </Section>
  );
}

export function ImportStepsScreen({ route }: ScreenProps<'ImportSteps'>): ReactElement {
  const { jobId, destination } = route.params;
  const job = useServiceQuery(getJob, [jobId], ['jobs']);
  const folders = useServiceQuery(listReportFolders, [jobId], ['jobs']);
  const [isSharing, setIsSharing] = useState(false);
  const guide = listImportGuides(job).find((candidate) => candidate.destination === destination);
  if (!guide) {
    throw new Error(`Job ${jobId} has no output for the destination ${destination}`);
  }

  return (
    <Screen
      title={`Into ${guide.appName}`}
      subtitle={guide.phoneSteps ? job.archiveName : `This takes a ${guide.computerName}`}
      footer={
        <Button icon="share-outline" label="Share or save" onPress={() => setIsSharing(true)} />
      }
    >
      <Card>
        <SavedOutputRow job={job} />
      </Card>
      {listImportWarnings(destination, job, folders).map(({ title, advice }) => (
        <Notice key={title} severity="warning" title={title} detail={advice} />
      ))}
      {guide.phoneSteps && <StepSection title="On your iPhone or iPad" steps={guide.phoneSteps} />}
      <StepSection title={`On your ${guide.computerName}`} steps={guide.computerSteps} />
      <Notice severity="info" title={guide.tip} />
      <ShareOutputSheet jobId={isSharing ? jobId : null} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
