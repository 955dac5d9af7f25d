import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { getOutputLocationName } from '../../components/exports/OutputLocationSheet';
import { Notice } from '../../components/Notice';
import type { PressHandler } from '../../hooks/useAsyncPress';
import { useAppNavigation } from '../../navigation/routes';
import type { JobEstimate } from '../../services/export/estimateJob';
import { OUTPUT_NAMES } from '../../services/export/jobMessages';
import { needsUnlock } from '../../services/export/startJob';
import { useServiceState } from '../../stores/serviceStore';
import type { OutputFormat } from '../../types/job';
import type { OutputLocation } from '../../types/platform';
import { formatBytes, formatCount, formatList } from '../../utils/format';
import { LocationError } from './LocationError';
import { useFreeBytes } from './useFreeBytes';

interface ConvertFooterProps {
  archiveId: number;
  outputs: OutputFormat[];
  /** Null until the scope is measured. */
  estimate: JobEstimate | null;
  location: OutputLocation | null;
  onLocationChange: (location: OutputLocation | null) => void;
  onStart: PressHandler;
}

/** The start button, with the size estimate or with what keeps the conversion from starting. */
export function ConvertFooter({
  archiveId,
  outputs,
  estimate,
  location,
  onLocationChange,
  onStart,
}: ConvertFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const runningJobId = useServiceState(
    (state) => Object.values(state.jobProgress).find((job) => job.archiveId === archiveId)?.jobId,
  );
  const [freeBytes, refreshFreeBytes] = useFreeBytes(location);

  if (runningJobId !== undefined) {
    return (
      <>
        <Notice
          severity="info"
          title="This archive is being converted"
          detail="You can start another conversion when it ends."
        />
        <Button
          label="Show progress"
          onPress={() => navigation.navigate('Job', { jobId: runningJobId })}
        />
      </>
    );
  }

  const errorActions = { onRetry: refreshFreeBytes, onLocationChange };
  if (freeBytes === null) {
    return (
      <LocationError
        {...errorActions}
        title={`“${getOutputLocationName(location)}” is not available`}
        detail="Reconnect its drive."
      />
    );
  }
  if (estimate && estimate.outputBytes > freeBytes) {
    return (
      <LocationError
        {...errorActions}
        title="Not enough free space"
        detail={`Needs up to ${formatBytes(estimate.outputBytes)}.\nOnly ${formatBytes(freeBytes)} is free.`}
      />
    );
  }

  const hasOutputs = outputs.length > 0;
  // A remembered choice under More formats can be scrolled out of view.
  const extraFormats = outputs
    .filter((output) => needsUnlock([output]))
    .map((output) => OUTPUT_NAMES[output]);
  const isEmpty = !hasOutputs || estimate?.itemCount === 0;
  return (
    <>
      <AppText aria-live="polite" variant="caption" color="secondary" align="center">
        {extraFormats.length > 0 && `With ${formatList(extraFormats)}\n`}
        {describeEstimate(hasOutputs, estimate, freeBytes)}
      </AppText>
      <Button
        label={
          estimate && !isEmpty ? `Convert ${formatCount(estimate.itemCount, 'item')}` : 'Convert'
        }
        isDisabled={isEmpty}
        onPress={onStart}
      />
    </>
  );
}

function describeEstimate(
  hasOutputs: boolean,
  estimate: JobEstimate | null,
  freeBytes: number,
): string {
  if (!hasOutputs) {
    return 'Choose at least one type or format.';
  }
  if (!estimate) {
    return `Working out the size · ${formatBytes(freeBytes)} free`;
  }
  return estimate.itemCount === 0
    ? 'Nothing matches these types, folders and dates.'
    : `Up to ${formatBytes(estimate.outputBytes)} · ${formatBytes(freeBytes)} free`;
}
