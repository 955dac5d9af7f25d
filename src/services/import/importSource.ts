import { assertZipSignature } from '../../olm/zip/fileSignature';
import type { ZipSource } from '../../olm/zip/zipStructure';
import type { FileHandle } from '../../types/fileSystem';
import type { SourceFile } from '../../types/platform';
import { getArchiveDirectory, getStoragePath, resolveStoragePath } from '../archives/archivePaths';
import type { ServiceContext } from '../serviceContext';
import { assertFreeSpace } from './importLimits';

/** Rejects a file that is not a ZIP file. The caller closes `file`. */
export function openZipSource(context: ServiceContext, file: FileHandle): ZipSource {
  const source = { file, size: file.getSize(), codecs: context.codecs };
  assertZipSignature(source);
  return source;
}

/** Refuses what can be refused before anything is written: the wrong type, or too little space. */
export function checkSource(context: ServiceContext, source: SourceFile): void {
  if (source.access === 'uri') {
    assertFreeSpace(context, source.size);
    return;
  }
  const file = context.fileSystem.openFile(source.path, 'read');
  try {
    const { size } = openZipSource(context, file);
    assertFreeSpace(context, size, source.access === 'temporaryCopy' ? size : 0);
  } finally {
    file.close();
  }
}

/**
 * Returns the path to read `source` from. The app's own copy goes into the archive's directory
 * first, so that the cleanup after a killed import finds it.
 */
export async function acquireSource(
  context: ServiceContext,
  source: SourceFile,
  archiveId: number,
): Promise<string> {
  const { fileSystem } = context;
  fileSystem.createDirectory(getArchiveDirectory(context, archiveId));
  if (source.access === 'inPlace') {
    return source.path;
  }
  const path = resolveStoragePath(context, getStoragePath(archiveId, 'source'));
  if (source.access === 'uri') {
    await fileSystem.copyFromUri(source.uri, path);
  } else {
    fileSystem.movePath(source.path, path);
  }
  return path;
}
