import type { ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import type { OutputLocation } from '../../types/platform';
import { ActionSheet } from '../ActionSheet';

interface OutputLocationSheetProps {
  isVisible: boolean;
  /** Receives null for the app's own directory. Not called when the picker is cancelled. */
  onChange: (location: OutputLocation | null) => unknown;
  onClose: () => void;
}

export function getOutputLocationName(location: OutputLocation | null): string {
  return location?.displayName ?? 'Mailtrunk';
}

export function OutputLocationSheet({
  onChange,
  ...sheetProps
}: OutputLocationSheetProps): ReactElement {
  const { outputLocations } = useServiceContext();

  async function pickLocation(): Promise<void> {
    const location = await outputLocations.pickLocation();
    if (location) {
      await onChange(location);
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Save to"
      actions={[
        {
          title: 'Keep in Mailtrunk',
          caption: 'On this device, and visible in Files. Share it afterwards.',
          icon: 'phone-portrait-outline',
          onPress: () => onChange(null),
        },
        {
          title: 'Choose another folder',
          caption: 'In Files or on a USB drive. A large export then needs no second copy.',
          icon: 'folder-open-outline',
          onPress: pickLocation,
        },
      ]}
    />
  );
}
