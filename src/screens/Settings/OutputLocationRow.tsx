import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Row } from '../../components/Row';
import { useServiceContext } from '../../contexts/AppContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import {
  isOutputLocationAvailable,
  pickDefaultOutputLocation,
} from '../../services/outputLocation/defaultOutputLocation';
import { updateSettings } from '../../services/settings/updateSettings';
import { useSettings } from '../../stores/serviceStore';

export function OutputLocationRow(): ReactElement {
  const context = useServiceContext();
  const { outputLocation } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAvailable = useServiceQuery(isOutputLocationAvailable, [outputLocation], []);
  const locationName = outputLocation?.displayName ?? 'Mailtrunk, in Files';

  return (
    <>
      <Row
        tileIcon={isAvailable ? 'folder' : 'warning'}
        tone={isAvailable ? 'blue' : 'amber'}
        title="Save to"
        caption={isAvailable ? locationName : `${locationName} is not available`}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Save converted files to"
        message="Files are written straight there, so a large export needs no second copy."
        onClose={() => setIsSheetVisible(false)}
        actions={[
          {
            icon: 'phone-portrait-outline',
            title: 'Mailtrunk',
            caption: 'On this device. Visible in Files and in Finder.',
            onPress: () => updateSettings(context, { outputLocation: null }),
          },
          {
            icon: 'folder-open-outline',
            title: 'Choose a folder…',
            caption: 'On this device, in iCloud Drive or on an external drive.',
            onPress: () => pickDefaultOutputLocation(context),
          },
        ]}
      />
    </>
  );
}
