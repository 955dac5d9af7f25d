import type { DeviceStorageModule } from '../../../modules/device-storage';
import type { FileSystem } from '../../types/fileSystem';
import { translateErrors } from '../nativeErrors';

export function excludeFromBackup(nativeModule: DeviceStorageModule, paths: string[]): void {
  for (const path of paths) {
    try {
      nativeModule.excludeFromBackup(path);
    } catch {
      // On a full disk the app must still start, to free space. The attribute from an earlier launch remains.
    }
  }
}

/** Expo reports the free space of the internal volume only, and without its purgeable part. */
export function withVolumeCapacity(
  fileSystem: FileSystem,
  nativeModule: DeviceStorageModule,
): FileSystem {
  return {
    ...fileSystem,
    getAvailableBytes: (path) => translateErrors(() => nativeModule.getAvailableBytes(path)),
  };
}
