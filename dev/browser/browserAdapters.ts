import { portableByteCodecs } from '../../src/adapters/portableByteCodecs';
import { AppError } from '../../src/types/errors';
import type { Printer } from '../../src/types/platform';
import type { BaseAdapters } from '../devEnvironment';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { createBrowserSharing } from './browserSharing';
import { createLocalStorageStore, openBrowserStorage } from './browserStorage';
import { IframeHtmlView } from './IframeHtmlView';

const unavailablePrinter: Printer = {
  async printToFile() {
    throw new AppError('printUnavailable', 'printToFile is unavailable in a browser');
  },
};

export async function createBrowserAdapters(): Promise<BaseAdapters> {
  const { fileSystem, database } = await openBrowserStorage();
  return {
    fileSystem,
    database,
    codecs: portableByteCodecs,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    sharing: createBrowserSharing(fileSystem),
    printer: unavailablePrinter,
    secureStore: createLocalStorageStore('secure:'),
    settingsStore: createLocalStorageStore('settings:'),
    HtmlView: IframeHtmlView,
    DragSource: null,
  };
}
