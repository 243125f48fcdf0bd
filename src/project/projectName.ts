import { countCodePoints, truncateCodePoints } from '@/src/utils/text';

import { MAX_PROJECT_NAME_LENGTH } from './limits';

/** Appends `suffix`, shortening `name` if the result would be longer than a project name may be. */
export function appendNameSuffix(name: string, suffix: string): string {
  const maxNameLength = MAX_PROJECT_NAME_LENGTH - countCodePoints(suffix);
  return truncateCodePoints(name, maxNameLength).trimEnd() + suffix;
}
