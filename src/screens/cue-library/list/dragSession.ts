import {
  clampScrollOffset,
  getAutoscrollVelocity,
  getDropIndex,
  getEdgeDepth,
  type ListGeometry,
} from './dragGeometry';

/** A late frame scrolls no further than this much time would, so the list never jumps. */
const MAX_FRAME_DURATION_MS = 100;

interface DragSessionOptions {
  geometry: ListGeometry;
  fromIndex: number;
  startScrollOffset: number;
  getTranslation: () => number;
  onScroll: (scrollOffset: number) => void;
  onDropIndexChange: (dropIndex: number) => void;
}

export interface DragSession {
  /** Returns the index at which the row lands if the finger lifts at `translation`. */
  getDropIndex: (translation: number) => number;
  stop: () => void;
}

/** Follows a drag on each frame: scrolls while the row is near an edge, and reports its index. */
export function startDragSession(options: DragSessionOptions): DragSession {
  const { geometry, fromIndex, startScrollOffset } = options;
  const startTop = fromIndex * geometry.rowHeight - startScrollOffset;
  let scrollOffset = startScrollOffset;
  let dropIndex = fromIndex;
  let edgeDurationMs = 0;
  let lastFrameTime = performance.now();
  let frameId = requestAnimationFrame(runFrame);

  function runFrame(): void {
    const frameDurationMs = Math.min(performance.now() - lastFrameTime, MAX_FRAME_DURATION_MS);
    lastFrameTime = performance.now();
    frameId = requestAnimationFrame(runFrame);

    const position = { startTop, top: startTop + options.getTranslation() };
    autoscrollList(getEdgeDepth(geometry, position), frameDurationMs);
    const nextDropIndex = getDropIndex(geometry, position, scrollOffset);
    if (nextDropIndex === dropIndex) return;
    dropIndex = nextDropIndex;
    options.onDropIndexChange(dropIndex);
  }

  function autoscrollList(edgeDepth: number, frameDurationMs: number): void {
    edgeDurationMs = edgeDepth === 0 ? 0 : edgeDurationMs + frameDurationMs;
    const velocity = getAutoscrollVelocity(geometry.rowHeight, edgeDepth, edgeDurationMs);
    const nextScrollOffset = clampScrollOffset(geometry, scrollOffset + velocity * frameDurationMs);
    if (nextScrollOffset === scrollOffset) return;
    scrollOffset = nextScrollOffset;
    options.onScroll(scrollOffset);
  }

  return {
    getDropIndex: (translation) =>
      getDropIndex(geometry, { startTop, top: startTop + translation }, scrollOffset),
    stop: () => cancelAnimationFrame(frameId),
  };
}
