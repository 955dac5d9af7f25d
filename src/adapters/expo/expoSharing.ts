import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Sharing } from '../../types/platform';
import { translateAsyncErrors } from '../nativeErrors';
import { getEntry } from './expoFileSystem';

/** The codes of iOS and Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code: string }).code)) {
      return null;
    }
    throw error;
  }
}

/** Android cannot copy under another name, so a name that is in use gets a directory of its own. */
function getFreeParent(directory: Directory, name: string): Directory {
  const names = new Set(directory.list().map((entry) => entry.name.normalize().toLowerCase()));
  const isNameInUse = (candidate: string): boolean =>
    names.has(candidate.normalize().toLowerCase());
  if (!isNameInUse(name)) {
    return directory;
  }
  let copyNumber = 2;
  while (isNameInUse(`${name} ${copyNumber}`)) {
    copyNumber++;
  }
  return directory.createDirectory(`${name} ${copyNumber}`);
}

async function copyToPickedDirectory(path: string): Promise<boolean> {
  const source = getEntry(path);
  const directory = await pickDirectory();
  if (directory === null) {
    return false;
  }
  await source.copy(getFreeParent(directory, source.name));
  return true;
}

export const expoSharing: Sharing = {
  canShareDirectory: Platform.OS === 'ios',
  sharePath: (path, options) => translateAsyncErrors(() => shareAsync(getEntry(path).uri, options)),
  copyToPickedDirectory: (path) => translateAsyncErrors(() => copyToPickedDirectory(path)),
};
