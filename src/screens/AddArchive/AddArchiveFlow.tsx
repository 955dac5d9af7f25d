export function AddArchiveFlow(): null {
  return null;
}
