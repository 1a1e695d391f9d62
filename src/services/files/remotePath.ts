import { encodeUtf8 } from '../../utils/encoding';

/** File systems allow 255 bytes; this leaves room for a prefix. */
const MAX_FILE_NAME_BYTES = 240;
/** Separators, control characters, and the bidirectional marks that can disguise an extension. */
const UNSAFE_NAME_CHARACTERS = /[/\\\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

/** Absolute paths on a host. */
export interface RemoteLocation {
  directory: string;
  homeDirectory: string;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/')) || '/';
}

export function joinPath(directory: string, name: string): string {
  return directory.endsWith('/') ? directory + name : `${directory}/${name}`;
}

function normalizePath(absolutePath: string): string {
  const segments: string[] = [];
  for (const segment of absolutePath.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}`;
}

/** Returns the absolute form of typed or pasted `text`, which may be quoted or start with `~`. */
export function resolveTypedPath(text: string, location: RemoteLocation): string {
  const path = text
    .trim()
    .replace(/^(['"])(.*)\1$/, '$2')
    .replace(/^~(?=\/|$)/, () => location.homeDirectory);
  return normalizePath(path.startsWith('/') ? path : joinPath(location.directory, path));
}

/** Returns `name` as one path segment. A long name loses its start, so the extension stays. */
export function toSafeFileName(name: string): string {
  const characters = Array.from(name.replace(UNSAFE_NAME_CHARACTERS, '_')).slice(
    -MAX_FILE_NAME_BYTES,
  );
  while (encodeUtf8(characters.join('')).length > MAX_FILE_NAME_BYTES) {
    characters.shift();
  }
  const safeName = characters.join('');
  return /^\.{0,2}$/.test(safeName) ? 'file' : safeName;
}
