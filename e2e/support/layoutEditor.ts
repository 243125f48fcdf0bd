import type { Locator, Page } from '@playwright/test';

import type { WindowSizeName } from '@/test/windowSizes';

import { getButton } from './locators';
import { getCenter, type Finger, type Point, type TouchScreen } from './touchScreen';

/** A phone in landscape has Edit in its More menu. */
export async function enterEditMode(page: Page, size: WindowSizeName = 'tablet'): Promise<void> {
  if (size !== 'phoneLandscape') return getButton(page, 'Edit').tap();
  await getButton(page, 'More').tap();
  await page.getByRole('menuitem', { name: 'Edit' }).tap();
}

/** Finds a control on the editor's grid. Its accessible name starts with its label. */
export function getEditorControl(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}, `) });
}

/** `column` and `row` start at 1, as on screen. */
export function getEmptyCell(page: Page, column: number, row: number): Locator {
  return page.getByRole('button', { name: `at column ${column}, row ${row}` });
}

export async function getBottomRightCorner(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width, y: box.y + box.height };
}

/** Moves a finger from `start` to `end` and leaves it down. */
export async function dragFinger(
  touchScreen: TouchScreen,
  start: Locator | Point,
  end: Locator | Point,
): Promise<Finger> {
  // A trial tap waits until the screen takes touches again after a sheet has closed.
  if (!('x' in start)) await start.tap({ trial: true });
  const startPoint = 'x' in start ? start : await getCenter(start);
  const endPoint = 'x' in end ? end : await getCenter(end);
  const finger = await touchScreen.press(startPoint);
  await finger.moveBy({ x: endPoint.x - startPoint.x, y: endPoint.y - startPoint.y });
  return finger;
}
