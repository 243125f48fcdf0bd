import { truncateCodePoints } from '@/src/utils/text';

export const PROJECT_FILE_EXTENSION = '.cuelight.json';

/** At 4 bytes a code point, this leaves room for suffixes within the 255-byte file name limit. */
const MAX_BASE_NAME_LENGTH = 50;
/** A control character, a lone surrogate, or what a file system or a file URL reserves. */
const UNSAFE_CODE_POINT = /^[\p{Cc}\p{Cs}<>:"/\\|?*%#]$/u;
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns "<name>.cuelight.json" in a form that iOS, Android, macOS and Windows can all store. */
export function getProjectFileName(projectName: string): string {
  // Within a longer text, Babel's version of `\p{Cs}` also matches the preceding character.
  const safeName = Array.from(projectName, (codePoint) => codePoint.replace(UNSAFE_CODE_POINT, ' '))
    .join('')
    .replace(/\s+/g, ' ');
  const baseName = truncateCodePoints(safeName, MAX_BASE_NAME_LENGTH)
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1 show');
  return (baseName || 'Show') + PROJECT_FILE_EXTENSION;
}
