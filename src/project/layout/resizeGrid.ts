import { clampToRange } from '@/src/utils/numberRange';

import { EditRefusedError } from '../EditRefusedError';
import { GRID_COLS_RANGE, GRID_ROWS_RANGE } from '../limits';
import type { GridSize, ProjectContent } from '../types';
import { isInsideGrid } from './gridGeometry';
import { describeObstacle } from './placement';

/** Sets the grid to `size`, clamped to its limits. Refuses to cut off a control on any cue. */
export function resizeGrid(content: ProjectContent, size: GridSize): ProjectContent {
  const { project, controls } = content;
  const grid = {
    gridCols: clampToRange(size.gridCols, GRID_COLS_RANGE),
    gridRows: clampToRange(size.gridRows, GRID_ROWS_RANGE),
  };
  if (grid.gridCols === project.gridCols && grid.gridRows === project.gridRows) return content;

  const obstacle = controls.find((control) => !isInsideGrid(control, grid));
  if (obstacle) throw new EditRefusedError(describeObstacle(content, obstacle));
  return { ...content, project: { ...project, ...grid } };
}
