import type { Adapters } from '../contexts/viewAdapters';
import { openExpoDatabase } from './expo/expoDatabase';
import { createExpoDocumentPicker } from './expo/expoDocumentPicker';
import { createExpoFileSystem } from './expo/expoFileSystem';
import { expoSecureStore, expoSettingsStore } from './expo/expoKeyValueStores';
import { createExpoPrinter } from './expo/expoPrinter';
import { expoSharing } from './expo/expoSharing';
import { HtmlWebView } from './expo/HtmlWebView';
import { portableByteCodecs } from './portableByteCodecs';
import { UNSUPPORTED_CAPABILITIES } from './unsupportedCapabilities';

/** The adapters that need none of the modules in `modules/`: all that Android and Expo Go have. */
export function createExpoAdapters(): Adapters {
  const fileSystem = createExpoFileSystem();
  return {
    ...UNSUPPORTED_CAPABILITIES,
    fileSystem,
    database: openExpoDatabase(fileSystem.directories.data),
    codecs: portableByteCodecs,
    documentPicker: createExpoDocumentPicker(fileSystem),
    sharing: expoSharing,
    printer: createExpoPrinter(fileSystem),
    secureStore: expoSecureStore,
    settingsStore: expoSettingsStore,
    HtmlView: HtmlWebView,
  };
}
