import { appendNameSuffix } from './projectName';
import type { ProjectContent } from './types';

/** Returns `content` under new ids. `mapId` is called once for the project and once for each row. */
export function copyProjectContent(
  content: ProjectContent,
  mapId: (oldId: string) => string,
): ProjectContent {
  const projectId = mapId(content.project.id);
  const newCueIds = new Map<string | null, string>();
  const cues = content.cues.map((cue) => {
    const id = mapId(cue.id);
    newCueIds.set(cue.id, id);
    return { ...cue, id, projectId };
  });
  const controls = content.controls.map((control) => ({
    ...control,
    id: mapId(control.id),
    projectId,
    cueId: newCueIds.get(control.cueId) ?? null,
  }));
  return { project: { ...content.project, id: projectId }, cues, controls };
}

/** Returns a copy of `content` that is named "<name> copy" and created now. */
export function duplicateProjectContent(
  content: ProjectContent,
  createUuid: () => string,
): ProjectContent {
  const copy = copyProjectContent(content, () => createUuid());
  const now = new Date().toISOString();
  const name = appendNameSuffix(content.project.name, ' copy');
  return { ...copy, project: { ...copy.project, name, createdAt: now, updatedAt: now } };
}
