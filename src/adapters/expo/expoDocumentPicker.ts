import { Asset } from 'expo-asset';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import sampleAssetId from '../../../assets/sample.olm';
import type { FileSystem } from '../../types/fileSystem';
import type { DocumentPicker, SourceFile } from '../../types/platform';
import { translateAsyncErrors } from '../nativeErrors';
import { convertUriToPath } from './fileUri';
import { moveToTemporaryDirectory } from './temporaryFiles';

/** app.json declares both. A .pst can be picked so that the app can say why it does not open. */
const ARCHIVE_MIME_TYPES = ['application/x-outlook-olm', 'application/vnd.ms-outlook-pst'];

/** Android has no filter by extension, and Expo Go lacks the app's type declarations. */
function getPickerTypes(): string[] {
  const hasTypeDeclarations =
    Platform.OS === 'ios' && Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;
  return hasTypeDeclarations ? ARCHIVE_MIME_TYPES : ['*/*'];
}

async function pickArchive(fileSystem: FileSystem): Promise<SourceFile | null> {
  // iOS always returns a copy. `copyToCacheDirectory` would make a second one.
  const result = await getDocumentAsync({ type: getPickerTypes(), copyToCacheDirectory: false });
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return null;
  }
  const { name, uri } = asset;
  const size = asset.size ?? new File(uri).size;
  if (Platform.OS === 'android') {
    return { name, size, access: 'uri', uri };
  }
  const path = moveToTemporaryDirectory(fileSystem, convertUriToPath(uri));
  return { name, size, access: 'temporaryCopy', path };
}

async function loadSampleArchive(): Promise<SourceFile> {
  const asset = await Asset.fromModule(sampleAssetId).downloadAsync();
  const file = new File(asset.localUri ?? asset.uri);
  const path = convertUriToPath(file.uri);
  return { name: 'Sample archive.olm', size: file.size, access: 'inPlace', path };
}

export function createExpoDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    pickArchive: () => translateAsyncErrors(() => pickArchive(fileSystem)),
    loadSampleArchive: () => translateAsyncErrors(loadSampleArchive),
    // Only the iOS build declares a document type, and `createIosAdapters` replaces this.
    addIncomingFileListener: () => () => {},
  };
}
