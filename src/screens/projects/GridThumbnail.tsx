import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { listRectCells } from '@/src/project/layout/gridGeometry';
import type { GridSize } from '@/src/project/types';
import { getControlFrame } from '@/src/screens/shared/controls/gridMetrics';
import type { ThumbnailControl } from '@/src/storage/types';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

// In view box units, which are points in a phone's row.
const WIDTH = 104;
const HEIGHT = 72;
const PADDING = 6;

export const THUMBNAIL_ASPECT_RATIO = WIDTH / HEIGHT;

interface GridThumbnailProps {
  grid: GridSize;
  controls: readonly ThumbnailControl[];
  /** A large thumbnail fills its parent's width. */
  isLarge?: boolean;
}

/** A picture of a control grid. A project without controls shows its empty cells. */
export const GridThumbnail = memo(function GridThumbnail({
  grid,
  controls,
  isLarge,
}: GridThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const gap = isLarge ? 2 : 3;
  const metrics = {
    columnPitch: (WIDTH - 2 * PADDING + gap) / grid.gridCols,
    rowPitch: (HEIGHT - 2 * PADDING + gap) / grid.gridRows,
    gap,
    radius: 2.5,
  };
  const blocks = controls.length > 0 ? controls : listEmptyCells(grid, colors.surfaceRaised);

  return (
    <View
      aria-hidden
      style={[isLarge ? styles.large : styles.small, { backgroundColor: colors.surface }]}
    >
      <Svg width="100%" height="100%" viewBox={`${-PADDING} ${-PADDING} ${WIDTH} ${HEIGHT}`}>
        {blocks.map((block, index) => {
          const { left, top, width, height, borderRadius } = getControlFrame(block, metrics);
          return (
            <Rect
              key={index}
              x={left}
              y={top}
              width={width}
              height={height}
              rx={borderRadius}
              fill={block.color}
            />
          );
        })}
      </Svg>
    </View>
  );
});

function listEmptyCells({ gridCols, gridRows }: GridSize, color: string): ThumbnailControl[] {
  const cells = listRectCells({ col: 0, row: 0, w: gridCols, h: gridRows });
  return cells.map((cell) => ({ ...cell, w: 1, h: 1, color }));
}

const styles = StyleSheet.create({
  small: { width: WIDTH, height: HEIGHT, borderRadius: RADII.section },
  large: { width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: RADII.control },
});
