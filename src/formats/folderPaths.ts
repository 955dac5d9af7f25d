import type { ExportFolder } from '../types/exporter';

/**
 * Returns the path of a folder's file, or of a sibling that `qualifier` names, such as `part 2`.
 * A sanitized folder name never has two spaces in a row, so no folder can have a sibling's name.
 */
export function buildFolderPath(
  outputDirectory: string,
  { pathSegments }: ExportFolder,
  extension: string,
  qualifier: string | null = null,
): string[] {
  const suffix = qualifier === null ? extension : `  (${qualifier})${extension}`;
  return [outputDirectory, ...pathSegments.slice(0, -1), pathSegments.at(-1) + suffix];
}

/** `partNumber` is 1-based, and the first part has the folder's plain name. */
export function buildPartPath(
  outputDirectory: string,
  folder: ExportFolder,
  extension: string,
  partNumber: number,
): string[] {
  return buildFolderPath(
    outputDirectory,
    folder,
    extension,
    partNumber === 1 ? null : `part ${partNumber}`,
  );
}
