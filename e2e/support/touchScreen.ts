import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Finger {
  /** Drags by `offset` in `stepCount` equal moves. */
  moveBy: (offset: Point, stepCount?: number) => Promise<void>;
  lift: () => Promise<void>;
}

export interface TouchScreen {
  /** Puts another finger down, at a point or at the centre of an element. */
  press: (target: Locator | Point) => Promise<Finger>;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drives real multi-touch input through the Chrome DevTools Protocol. */
export async function createTouchScreen(page: Page): Promise<TouchScreen> {
  const session = await page.context().newCDPSession(page);
  const activePoints = new Set<Point & { id: number }>();
  let nextPointId = 0;

  return {
    async press(target) {
      const point = { ...('x' in target ? target : await getCenter(target)), id: nextPointId++ };
      activePoints.add(point);
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [...activePoints],
      });

      return {
        async moveBy(offset, stepCount = 8) {
          for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
            point.x += offset.x / stepCount;
            point.y += offset.y / stepCount;
            await session.send('Input.dispatchTouchEvent', {
              type: 'touchMove',
              touchPoints: [...activePoints],
            });
          }
        },
        async lift() {
          activePoints.delete(point);
          await session.send('Input.dispatchTouchEvent', {
            type: 'touchEnd',
            touchPoints: [point],
          });
        },
      };
    },
  };
}
