import { useState, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import type { OutputLocation } from '../../types/platform';
import { ActionSheet } from '../ActionSheet';
import { Row } from '../Row';

interface DestinationRowProps {
  /** Null is the app's own directory. */
  location: OutputLocation | null;
  onChange: (location: OutputLocation | null) => void;
}

interface DestinationSheetProps extends Pick<DestinationRowProps, 'onChange'> {
  isVisible: boolean;
  onClose: () => void;
}

export function DestinationSheet({ onChange, ...sheetProps }: DestinationSheetProps): ReactElement {
  const { outputLocations } = useServiceContext();

  async function pickLocation(): Promise<void> {
    const location = await outputLocations.pickLocation();
    if (location) {
      onChange(location);
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Save to"
      actions={[
        {
          title: 'Keep in Mailtrunk',
          caption: 'On this device. Share or move the files afterwards.',
          icon: 'phone-portrait-outline',
          onPress: () => onChange(null),
        },
        {
          title: 'Choose another place',
          caption: 'Writes straight to a folder in Files or an external drive.',
          icon: 'folder-open-outline',
          onPress: pickLocation,
        },
      ]}
    />
  );
}

export function DestinationRow({ location, onChange }: DestinationRowProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        icon="download-outline"
        title="Save to"
        value={location?.displayName ?? 'Mailtrunk'}
        onPress={() => setIsChoosing(true)}
      />
      <DestinationSheet
        isVisible={isChoosing}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
