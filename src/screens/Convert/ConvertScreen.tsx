import { useEffect, useState, type ReactElement } from 'react';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Screen } from '../../components/Screen';
import { useServiceContext } from '../../contexts/AppContext';
import { showErrorToast } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { getArchive } from '../../services/archives/archiveQueries';
import { estimateJob, type ScopeSizes } from '../../services/export/estimateJob';
import { cancelQueuedJob, needsUnlock, startJob } from '../../services/export/startJob';
import { updateSettings } from '../../services/settings/updateSettings';
import { useIsUnlocked, useSettings } from '../../stores/serviceStore';
import type { JobScope, RecordCounts } from '../../types/job';
import { RECORD_KINDS, type Archive } from '../../types/model';
import { CalendarOptions } from './CalendarOptions';
import { ConvertFooter } from './ConvertFooter';
import { MoreFormats } from './MoreFormats';
import { ScopeChoices } from './ScopeChoices';
import { TypeChoices } from './TypeChoices';
import { useScopeSizes } from './useScopeSizes';

/** The archive's counts are the fallback until the scope is measured, which avoids a layout shift. */
function getScopeCounts(archive: Archive, sizes: ScopeSizes | null): RecordCounts {
  const counts = { ...archive.counts, task: archive.taskCount, group: archive.groupCount };
  if (sizes) {
    RECORD_KINDS.forEach((kind) => (counts[kind] = sizes[kind]?.itemCount ?? 0));
  }
  return counts;
}

export function ConvertScreen({ navigation, route }: ScreenProps<'Convert'>): ReactElement {
  const { archiveId } = route.params;
  const context = useServiceContext();
  const archive = useServiceQuery(getArchive, [archiveId]);
  const settings = useSettings();
  const isUnlocked = useIsUnlocked();
  const [draftChoices, setDraftChoices] = useState(settings.convertChoices);
  const [scope, setScope] = useState<JobScope>({ archiveId });
  const [location, setLocation] = useState(settings.outputLocation);
  const { sizes, isMeasuring } = useScopeSizes(scope);

  // Planning a very large job takes seconds, and leaving the screen cancels it.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void cancelQueuedJob(context, archiveId)),
    [navigation, context, archiveId],
  );

  // Remembered choices can include unlocked outputs after a refund.
  const outputs = draftChoices.outputs.filter((output) => isUnlocked || !needsUnlock([output]));
  const choices = { ...draftChoices, outputs };
  const choicesProps = { choices, onChange: setDraftChoices };
  const counts = getScopeCounts(archive, sizes);

  async function startConversion(): Promise<void> {
    const { expandRecurrence, keepsInvitees, includesInlineImages } = choices;
    const job = await startJob(context, {
      ...scope,
      outputs,
      options: { expandRecurrence, keepsInvitees, includesInlineImages },
      outputLocation: location,
    });
    updateSettings(context, { convertChoices: choices }).catch(showErrorToast);
    // Another screen can open above this one during planning.
    if (navigation.isFocused()) {
      navigation.replace('Job', { jobId: job.id });
    }
  }

  return (
    <Screen
      title="Convert"
      subtitle={archive.displayName}
      footer={
        <ConvertFooter
          archiveId={archiveId}
          outputs={outputs}
          estimate={sizes && !isMeasuring ? estimateJob(sizes, outputs) : null}
          location={location}
          onLocationChange={setLocation}
          onStart={startConversion}
        />
      }
    >
      {archive.isIncomplete && <IncompleteNotice />}
      <TypeChoices {...choicesProps} counts={counts} />
      <ScopeChoices
        scope={scope}
        onScopeChange={setScope}
        location={location}
        onLocationChange={setLocation}
      />
      <MoreFormats {...choicesProps} />
      {outputs.includes('ics') && counts.event > 0 && <CalendarOptions {...choicesProps} />}
    </Screen>
  );
}
