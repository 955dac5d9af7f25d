/** Returns the part of `path` after its last `/`. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the part of the absolute `path` before its last `/`. */
export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
