/** Expo takes URIs, in which a literal `#`, `?` or `%` would cut or change the name. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/').replace(/\/$/, ''));
}
