import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DestinationSheet } from '../../components/exports/DestinationRow';
import { Notice } from '../../components/Notice';
import { useServiceContext } from '../../contexts/AppContext';
import type { PressHandler } from '../../hooks/useAsyncPress';
import { useAppNavigation } from '../../navigation/routes';
import type { JobEstimate } from '../../services/export/estimateJob';
import { getLocationFreeBytes } from '../../services/export/jobOutput';
import { useServiceState } from '../../stores/serviceStore';
import type { OutputLocation } from '../../types/platform';
import { formatBytes, formatCount } from '../../utils/format';

interface ConvertFooterProps {
  archiveId: number;
  hasOutputs: boolean;
  /** Null until the scope is measured. */
  estimate: JobEstimate | null;
  location: OutputLocation | null;
  onLocationChange: (location: OutputLocation | null) => void;
  onStart: PressHandler;
}

/** Reads the free space again when the user returns from freeing some or reconnecting a drive. */
function useFreeBytes(location: OutputLocation | null): [number | null, () => void] {
  const context = useServiceContext();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', refresh);
    return () => subscription.remove();
  }, []);
  return [getLocationFreeBytes(context, location), refresh];
}

/** The start button, with the size estimate or with what keeps the conversion from starting. */
export function ConvertFooter({
  archiveId,
  hasOutputs,
  estimate,
  location,
  onLocationChange,
  onStart,
}: ConvertFooterProps): ReactElement {
  const { outputLocations } = useServiceContext();
  const navigation = useAppNavigation();
  const runningJobId = useServiceState(
    (state) => Object.values(state.jobProgress).find((job) => job.archiveId === archiveId)?.jobId,
  );
  const [freeBytes, refreshFreeBytes] = useFreeBytes(location);
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);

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

  if (freeBytes === null || (estimate && estimate.outputBytes > freeBytes)) {
    return (
      <>
        <Notice
          severity="error"
          title={
            freeBytes === null
              ? `“${location?.displayName}” is not available`
              : 'Not enough free space'
          }
          detail={
            freeBytes === null
              ? 'Reconnect its drive.'
              : `It needs up to ${formatBytes(estimate!.outputBytes)}, and ${formatBytes(freeBytes)} is free.`
          }
          action={{ label: 'Retry', onPress: refreshFreeBytes }}
        />
        {outputLocations.isSupported && (
          <Button label="Save somewhere else" onPress={() => setIsChoosingLocation(true)} />
        )}
        <DestinationSheet
          isVisible={isChoosingLocation}
          onChange={onLocationChange}
          onClose={() => setIsChoosingLocation(false)}
        />
      </>
    );
  }

  const isEmpty = !hasOutputs || estimate?.itemCount === 0;
  return (
    <>
      <AppText aria-live="polite" variant="caption" color="secondary" align="center">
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
