const FILE_SCHEME = 'file://';

/** react-native-fs accepts a `content://` URI, but does not percent-decode a `file://` URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
