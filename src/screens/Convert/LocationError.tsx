import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { OutputLocationSheet } from '../../components/exports/OutputLocationSheet';
import { Notice } from '../../components/Notice';
import { useServiceContext } from '../../contexts/AppContext';
import type { OutputLocation } from '../../types/platform';

interface LocationErrorProps {
  title: string;
  detail: string;
  onRetry: () => void;
  onLocationChange: (location: OutputLocation | null) => void;
}

/** Replaces the start button while the output location is unavailable or too full. */
export function LocationError({
  title,
  detail,
  onRetry,
  onLocationChange,
}: LocationErrorProps): ReactElement {
  const { outputLocations } = useServiceContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Notice
        severity="error"
        title={title}
        detail={detail}
        action={{ label: 'Retry', onPress: onRetry }}
      />
      {outputLocations.isSupported && (
        <Button label="Save somewhere else" onPress={() => setIsSheetVisible(true)} />
      )}
      <OutputLocationSheet
        isVisible={isSheetVisible}
        onChange={onLocationChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
