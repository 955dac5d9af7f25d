import { requireBackgroundTimeModule } from '../../modules/background-time';
import { requireByteCodecsModule } from '../../modules/byte-codecs';
import { requireDeviceStorageModule } from '../../modules/device-storage';
import { requireIncomingFilesModule } from '../../modules/incoming-files';
import { requireItemDragView } from '../../modules/item-drag';
import { requireOutputLocationsModule } from '../../modules/output-locations';
import { requireStoreBillingModule } from '../../modules/store-billing';
import { requireSystemSearchModule } from '../../modules/system-search';
import type { Adapters } from '../contexts/viewAdapters';
import { getDocumentDirectory } from './expo/expoFileSystem';
import { createExpoAdapters } from './expoAdapters';
import { createBackgroundTime } from './ios/backgroundTime';
import { createBookmarkLocations } from './ios/bookmarkLocations';
import { excludeFromBackup, withVolumeCapacity } from './ios/deviceStorage';
import { addIncomingFileListener } from './ios/incomingFiles';
import { createNativeDragSource } from './ios/NativeDragSource';
import { createSpotlightSearch } from './ios/spotlightSearch';
import { createStoreKitBilling } from './ios/storeKitBilling';

/** The Expo adapters, completed by the modules in `modules/`. */
export function createIosAdapters(): Adapters {
  const adapters = createExpoAdapters();
  const { directories } = adapters.fileSystem;
  const deviceStorage = requireDeviceStorageModule();
  // The document directory covers an exports directory that the user deletes and a job recreates.
  excludeFromBackup(deviceStorage, [getDocumentDirectory(), directories.data, directories.exports]);
  return {
    ...adapters,
    fileSystem: withVolumeCapacity(adapters.fileSystem, deviceStorage),
    codecs: requireByteCodecsModule(),
    documentPicker: {
      ...adapters.documentPicker,
      addIncomingFileListener: (listener) =>
        addIncomingFileListener(requireIncomingFilesModule(), adapters.fileSystem, listener),
    },
    billing: createStoreKitBilling(requireStoreBillingModule()),
    systemSearch: createSpotlightSearch(requireSystemSearchModule()),
    outputLocations: createBookmarkLocations(requireOutputLocationsModule()),
    backgroundTime: createBackgroundTime(requireBackgroundTimeModule()),
    DragSource: createNativeDragSource(requireItemDragView()),
  };
}
