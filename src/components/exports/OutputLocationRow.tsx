import { useState, type ReactElement } from 'react';
import type { OutputLocation } from '../../types/platform';
import { Row } from '../Row';
import { getOutputLocationName, OutputLocationSheet } from './OutputLocationSheet';

interface OutputLocationRowProps {
  /** Null is the app's own directory. */
  location: OutputLocation | null;
  onChange: (location: OutputLocation | null) => void;
}

/** Shows and changes the output location of one export. */
export function OutputLocationRow({ location, onChange }: OutputLocationRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Row
        icon="download-outline"
        title="Save to"
        value={getOutputLocationName(location)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OutputLocationSheet
        isVisible={isSheetVisible}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
