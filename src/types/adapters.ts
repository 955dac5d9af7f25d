import type { Billing } from './billing';
import type { ByteCodecs } from './byteCodecs';
import type { Database } from './database';
import type { FileSystem } from './fileSystem';
import type {
  BackgroundTime,
  DocumentPicker,
  KeyValueStore,
  OutputLocations,
  Printer,
  Sharing,
  SystemSearch,
} from './platform';

/** Everything that the engine needs from its platform. The UI's part is in `Adapters`. */
export interface ServiceAdapters {
  fileSystem: FileSystem;
  database: Database;
  codecs: ByteCodecs;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  outputLocations: OutputLocations;
  printer: Printer;
  billing: Billing;
  systemSearch: SystemSearch;
  backgroundTime: BackgroundTime;
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
}
