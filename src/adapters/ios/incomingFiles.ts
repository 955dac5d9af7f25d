import type { IncomingFile, IncomingFilesModule } from '../../../modules/incoming-files';
import type { FileSystem } from '../../types/fileSystem';
import type { SourceFile } from '../../types/platform';
import { getBaseName } from '../../utils/paths';
import { getDocumentDirectory } from '../expo/expoFileSystem';
import { moveToTemporaryDirectory } from '../expo/temporaryFiles';

/** Only a copy in the app's own inbox may be moved or deleted, regardless of `isOpenedInPlace`. */
function isInboxCopy({ path, isOpenedInPlace }: IncomingFile): boolean {
  // The system reports some paths through /private/var and others through its link, /var.
  const stripPrivatePrefix = (value: string): string => value.replace(/^\/private\//, '/');
  const inboxPrefix = stripPrivatePrefix(`${getDocumentDirectory()}/Inbox/`);
  return !isOpenedInPlace && stripPrivatePrefix(path).startsWith(inboxPrefix);
}

function createSourceFile(fileSystem: FileSystem, file: IncomingFile): SourceFile {
  const name = getBaseName(file.path);
  const info = fileSystem.getInfo(file.path);
  if (info !== null && isInboxCopy(file)) {
    const path = moveToTemporaryDirectory(fileSystem, file.path);
    return { name, size: info.size, access: 'temporaryCopy', path };
  }
  // The import explains a file that is missing.
  return { name, size: info?.size ?? 0, access: 'inPlace', path: file.path };
}

export function addIncomingFileListener(
  nativeModule: IncomingFilesModule,
  fileSystem: FileSystem,
  listener: (source: SourceFile) => void,
): () => void {
  async function deliverPendingFiles(): Promise<void> {
    for (const file of await nativeModule.takePendingFiles()) {
      listener(createSourceFile(fileSystem, file));
    }
  }

  const subscription = nativeModule.addListener('onFilePending', deliverPendingFiles);
  void deliverPendingFiles();
  return () => subscription.remove();
}
