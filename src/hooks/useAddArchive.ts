import { useMemo } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import { useAppNavigation } from '../navigation/routes';
import { importArchive } from '../services/import/importArchive';
import { setImportFailure } from '../stores/importFailureStore';
import { setImportSheetMinimized, useImportSheetStore } from '../stores/importSheetStore';
import { getErrorCode } from '../types/errors';
import type { SourceFile } from '../types/platform';
import { playSuccessHaptic, showErrorToast, showInfoToast, showSuccessToast } from './feedback';

/** The promises resolve once the import has started; `AddArchiveFlow` shows the rest. */
interface AddArchiveActions {
  addPickedArchive(): Promise<void>;
  addSampleArchive(): Promise<void>;
  addSource(source: SourceFile): void;
}

function reportFailure(error: unknown, fileName: string | null): void {
  const code = getErrorCode(error);
  if (code === 'cancelled') {
    showInfoToast('Cancelled', 'The archive was not added.');
  } else if (code === 'importInProgress') {
    showErrorToast(error);
  } else {
    setImportFailure({ error, fileName });
  }
}

export function useAddArchive(): AddArchiveActions {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  return useMemo(() => {
    async function importAndOpen(source: SourceFile): Promise<void> {
      const archive = await importArchive(context, source);
      playSuccessHaptic();
      // With the sheet minimized, the user is on another screen, so there is no navigation.
      if (useImportSheetStore.getState().isMinimized) {
        showSuccessToast(`${archive.displayName} is ready`);
      } else {
        navigation.navigate('ArchiveDetail', { archiveId: archive.id });
      }
    }

    function addSource(source: SourceFile): void {
      setImportFailure(null);
      setImportSheetMinimized(false);
      importAndOpen(source).catch((error: unknown) => reportFailure(error, source.name));
    }

    async function addLoadedSource(loadSource: () => Promise<SourceFile | null>): Promise<void> {
      try {
        const source = await loadSource();
        if (source) {
          addSource(source);
        } else {
          showInfoToast('No file was chosen', 'Nothing was added.');
        }
      } catch (error) {
        reportFailure(error, null);
      }
    }

    return {
      addPickedArchive: () => addLoadedSource(() => context.documentPicker.pickArchive()),
      addSampleArchive: () => addLoadedSource(() => context.documentPicker.loadSampleArchive()),
      addSource,
    };
  }, [context, navigation]);
}
