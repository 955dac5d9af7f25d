import { useState, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { useAppNavigation } from '../../navigation/routes';
import { startJob } from '../../services/export/startJob';
import { useSettings } from '../../stores/serviceStore';
import type { OutputFormat } from '../../types/job';
import type { ItemKind } from '../../types/model';
import type { ItemSelection } from '../../types/query';
import { Card } from '../Card';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { OutputLocationRow } from './OutputLocationRow';
import { listSelectionFormats } from './selectionFormats';

interface ExportSelectionSheetProps {
  archiveId: number;
  /** Null hides the sheet. */
  selection: ItemSelection | null;
  kinds: readonly ItemKind[];
  onClose: () => void;
  /** Called once the export has started, before its progress is shown. */
  onStart?: () => void;
}

export function ExportSelectionSheet({
  archiveId,
  selection,
  kinds,
  onClose,
  onStart,
}: ExportSelectionSheetProps): ReactElement | null {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const [outputLocation, setOutputLocation] = useState(settings.outputLocation);
  if (!selection) {
    return null;
  }

  const startExport = async (outputs: OutputFormat[]): Promise<void> => {
    const job = await startJob(context, { archiveId, selection, outputs, outputLocation });
    onClose();
    onStart?.();
    navigation.push('Job', { jobId: job.id });
  };

  return (
    <Sheet isVisible title="Export selection" onClose={onClose}>
      {context.outputLocations.isSupported && (
        <Card>
          <OutputLocationRow location={outputLocation} onChange={setOutputLocation} />
        </Card>
      )}
      <Card>
        {listSelectionFormats(kinds).map(({ outputs, ...label }) => (
          <Row key={label.title} {...label} trailing={null} onPress={() => startExport(outputs)} />
        ))}
      </Card>
    </Sheet>
  );
}
