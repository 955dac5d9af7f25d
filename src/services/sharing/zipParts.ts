import type { OutputFileInfo } from './outputFiles';

export interface ZipLimits {
  maxBytes: number;
  maxFileCount: number;
}

/** fflate writes no Zip64 records, so a ZIP must stay below 4 GiB and 65,535 entries. */
export const ZIP_LIMITS: ZipLimits = { maxBytes: 4_000_000_000, maxFileCount: 65_000 };

/** The local header, data descriptor and central header of an entry, without its name. */
const ENTRY_HEADER_BYTES = 30 + 16 + 46;

/** The name is stored twice, with up to three UTF-8 bytes for each UTF-16 code unit. */
const BYTES_PER_NAME_UNIT = 2 * 3;

/** A run of consecutive files of the output. */
export interface ZipPart {
  firstFileIndex: number;
  fileCount: number;
  /** An upper bound on the ZIP's length. */
  byteCount: number;
}

/** Splits `files` into the fewest runs within `limits`. An oversized file gets a part of its own. */
export async function planZipParts(
  files: AsyncIterable<OutputFileInfo>,
  limits: ZipLimits,
): Promise<ZipPart[]> {
  const parts: ZipPart[] = [];
  let fileIndex = 0;
  for await (const { relativePath, size } of files) {
    const byteCount = size + ENTRY_HEADER_BYTES + relativePath.length * BYTES_PER_NAME_UNIT;
    const part = parts.at(-1);
    if (
      part &&
      part.fileCount < limits.maxFileCount &&
      part.byteCount + byteCount <= limits.maxBytes
    ) {
      part.fileCount++;
      part.byteCount += byteCount;
    } else {
      parts.push({ firstFileIndex: fileIndex, fileCount: 1, byteCount });
    }
    fileIndex++;
  }
  return parts;
}

export async function* selectPartFiles(
  files: AsyncIterable<OutputFileInfo>,
  part: ZipPart,
): AsyncGenerator<OutputFileInfo> {
  let fileIndex = 0;
  for await (const file of files) {
    if (fileIndex >= part.firstFileIndex) {
      yield file;
    }
    if (++fileIndex === part.firstFileIndex + part.fileCount) {
      return;
    }
  }
}
