import { useEffect, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { useAddArchive } from '../../hooks/useAddArchive';
import { setImportFailure, useImportFailureStore } from '../../stores/importFailureStore';
import { useImportProgress } from '../../stores/serviceStore';
import { ImportFailureSheet } from './ImportFailureSheet';
import { ImportProgressSheet } from './ImportProgressSheet';

/** Shows the running or failed import above any screen, and imports files opened from other apps. */
export function AddArchiveFlow(): ReactElement | null {
  const { documentPicker } = useServiceContext();
  const { addSource } = useAddArchive();
  const progress = useImportProgress();
  const failure = useImportFailureStore((state) => state.failure);

  useEffect(() => documentPicker.addIncomingFileListener(addSource), [documentPicker, addSource]);
  useEffect(() => () => setImportFailure(null), []);

  if (progress) {
    return <ImportProgressSheet progress={progress} />;
  }
  return failure && <ImportFailureSheet {...failure} />;
}
