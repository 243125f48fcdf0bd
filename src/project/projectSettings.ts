import { resizeGrid } from './layout/resizeGrid';
import type { Project, ProjectContent } from './types';

export type ProjectSettings = Pick<
  Project,
  'name' | 'defaultChannel' | 'gridCols' | 'gridRows' | 'cueTriggerMode'
>;

/** Applies `changes`. Throws `EditRefusedError` if a smaller grid would cut off a control. */
export function changeProjectSettings(
  content: ProjectContent,
  changes: Partial<ProjectSettings>,
): ProjectContent {
  const names = Object.keys(changes) as (keyof ProjectSettings)[];
  if (names.every((name) => changes[name] === content.project[name])) return content;

  const project = { ...content.project, ...changes };
  const { gridCols, gridRows } = resizeGrid(content, project).project;
  return { ...content, project: { ...project, gridCols, gridRows } };
}
