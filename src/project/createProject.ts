import { PROJECT_DEFAULTS } from './defaults';
import type { Project, ProjectContent } from './types';

/** Returns a project with no cues and no controls, created now. */
export function createEmptyProject(
  fields: Pick<Project, 'id' | 'name' | 'defaultChannel'>,
): ProjectContent {
  const now = new Date().toISOString();
  return {
    project: { ...PROJECT_DEFAULTS, ...fields, createdAt: now, updatedAt: now },
    cues: [],
    controls: [],
  };
}
