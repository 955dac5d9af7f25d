import { useState, type ReactElement } from 'react';
import {
  getOutputLocationName,
  OutputLocationSheet,
} from '../../components/exports/OutputLocationSheet';
import { Row } from '../../components/Row';
import { useServiceContext } from '../../contexts/AppContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { isOutputLocationAvailable } from '../../services/outputLocation/defaultOutputLocation';
import { updateSettings } from '../../services/settings/updateSettings';
import { useSettings } from '../../stores/serviceStore';

export function DefaultLocationRow(): ReactElement {
  const context = useServiceContext();
  const { outputLocation } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAvailable = useServiceQuery(isOutputLocationAvailable, [outputLocation], []);
  const locationName = getOutputLocationName(outputLocation);

  return (
    <>
      <Row
        tileIcon={isAvailable ? 'folder' : 'warning'}
        tone={isAvailable ? 'blue' : 'amber'}
        title="Save to"
        caption={isAvailable ? locationName : `${locationName} is not available`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OutputLocationSheet
        isVisible={isSheetVisible}
        onChange={(location) => updateSettings(context, { outputLocation: location })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
