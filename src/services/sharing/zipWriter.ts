import { Zip, type ZipInputFile } from 'fflate';
import type { Task } from '../../types/task';
import { readFileChunks } from '../../utils/fileChunks';
import type { ServiceContext } from '../serviceContext';
import type { OutputFileInfo } from './outputFiles';

const CHUNK_BYTES = 256 * 1024;

/** Deflate runs at a few MB/s without a JIT, so entries are stored. */
const STORED_METHOD = 0;

interface ZipRequest {
  sourceDirectory: string;
  files: AsyncIterable<OutputFileInfo>;
  zipPath: string;
  onBytesWritten: (byteCount: number) => void;
}

/** Computes the CRC-32 with the platform's codec, where fflate's own entry types loop in JS. */
async function addFile(
  context: ServiceContext,
  task: Task,
  zip: Zip,
  sourceDirectory: string,
  { relativePath, size }: OutputFileInfo,
): Promise<void> {
  const entry: ZipInputFile = { filename: relativePath, size, crc: 0, compression: STORED_METHOD };
  zip.add(entry);
  const sourcePath = `${sourceDirectory}/${relativePath}`;
  for (const bytes of readFileChunks(context.fileSystem, sourcePath, size, CHUNK_BYTES)) {
    entry.crc = context.codecs.updateCrc32(entry.crc, bytes);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, false);
    await task.yieldIfDue();
  }
  entry.ondata?.(null, new Uint8Array(0), true);
}

/** Writes a ZIP of `files` to `zipPath`, and removes it again on a failure or cancellation. */
export async function writeZipFile(
  context: ServiceContext,
  task: Task,
  { sourceDirectory, files, zipPath, onBytesWritten }: ZipRequest,
): Promise<void> {
  context.fileSystem.deleteFile(zipPath);
  const output = context.fileSystem.openFile(zipPath, 'write');
  let length = 0;
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.writeBytes(length, bytes);
    length += bytes.length;
    onBytesWritten(length);
  });
  try {
    for await (const file of files) {
      await addFile(context, task, zip, sourceDirectory, file);
    }
    zip.end();
  } catch (error) {
    context.fileSystem.deleteFile(zipPath);
    throw error;
  } finally {
    output.close();
  }
}
