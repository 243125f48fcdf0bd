import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from '@/test/factories';
import { startFaultProxy } from '@/test/faultProxy';
import { generateProject } from '@/test/generateProject';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/openApp';
import { getCenter } from './support/touchScreen';

const UP_TO_THE_TOP = { x: 0, y: -600 };

const show = createTestProject({
  cues: [
    createTestCue({ id: 'opener', title: 'Opener' }),
    createTestCue({ id: 'ballad', title: 'Ballad', notes: 'Slow start. '.repeat(40) }),
    createTestCue({ title: 'Finale', programSend: createTestCueSend({ number: 5 }) }),
  ],
  controls: [
    createTestControl({ kind: 'fader', label: 'Piano', number: 20, col: 0, h: 6 }),
    createTestControl({ kind: 'fader', label: 'Pad', number: 21, col: 1, h: 6, max: 100 }),
    createTestControl({
      label: 'Hit',
      msgType: 'note',
      number: 36,
      velocity: 100,
      col: 2,
      w: 2,
      h: 2,
    }),
    createTestControl({ label: 'Marker', number: 119, sendOnRelease: false, col: 7 }),
    createTestControl({ label: 'Intro', cueId: 'opener', msgType: 'note', number: 60, col: 4 }),
    createTestControl({ label: 'Swell', cueId: 'ballad', msgType: 'note', number: 62, col: 4 }),
  ],
});

async function openShow(page, bridgePort, size = 'tablet') {
  await openApp(page, {
    size,
    projects: [show],
    path: `/project/${show.project.id}`,
    previewOptions: { bridgePort },
  });
  await expect(page.getByRole('button', { name: /\bConnected/ })).toBeVisible();
  await page.getByRole('slider', { name: 'Piano' }).waitFor();
}

async function getBottomEdge(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height - 10 };
}

/** Returns the bridge's output so far. Messages arrive in order, so a marker shows it is complete. */
async function readOutput(page, bridge) {
  await page.getByRole('button', { name: /^Marker/ }).tap();
  await expect.poll(() => bridge.outputMessages.at(-1)).toBe('B0 77 7F');
  return bridge.outputMessages.slice(0, -1);
}

test('two faders and a button played at once reach the bridge', async ({
  page,
  bridge,
  touchScreen,
}) => {
  await openShow(page, bridge.port);
  const pianoFinger = await touchScreen.press(
    await getBottomEdge(page.getByRole('slider', { name: 'Piano' })),
  );
  const padFinger = await touchScreen.press(
    await getBottomEdge(page.getByRole('slider', { name: 'Pad' })),
  );

  await pianoFinger.moveBy(UP_TO_THE_TOP, 30);
  await expect.poll(() => bridge.outputMessages.at(-1)).toBe('B0 14 7F');
  const hitFinger = await touchScreen.press(getButton(page, 'Hit'));
  await padFinger.moveBy(UP_TO_THE_TOP, 30);
  await expect.poll(() => bridge.outputMessages.at(-1)).toBe('B0 15 64');
  await hitFinger.lift();
  await pianoFinger.lift();
  await padFinger.lift();

  const messages = await readOutput(page, bridge);
  const lastMessageOfEachRun = messages.filter(
    (message, index) => !messages[index + 1]?.startsWith(message.slice(0, 5)),
  );
  expect(lastMessageOfEachRun).toEqual([
    'B0 14 7F',
    '90 24 64',
    'B0 15 64',
    '80 24 00',
    'B0 14 7F',
    'B0 15 64',
  ]);
});

test('touching a fader does not move it', async ({ page, bridge, touchScreen }) => {
  await openShow(page, bridge.port);

  await touchScreen.press(page.getByRole('slider', { name: 'Piano' }));
  await (await touchScreen.press(getButton(page, 'Marker'))).lift();

  await expect.poll(() => bridge.outputMessages).toEqual(['B0 77 7F']);
});

test('a button releases when the last finger lifts', async ({ page, bridge, touchScreen }) => {
  await openShow(page, bridge.port);
  const center = await getCenter(getButton(page, 'Hit'));
  const firstFinger = await touchScreen.press(center);
  const secondFinger = await touchScreen.press({ x: center.x + 40, y: center.y });

  await firstFinger.lift();
  await (await touchScreen.press(getButton(page, 'Marker'))).lift();
  await secondFinger.lift();

  await expect.poll(() => bridge.outputMessages).toEqual(['90 24 64', 'B0 77 7F', '80 24 00']);
});

test('Next releases a held per-cue note once, without pressing the next cue’s control', async ({
  page,
  bridge,
  touchScreen,
}) => {
  await openShow(page, bridge.port);
  const heldFinger = await touchScreen.press(getButton(page, 'Intro'));

  await (await touchScreen.press(getButton(page, 'Next cue: Ballad'))).lift();
  await getButton(page, 'Swell').waitFor();
  await heldFinger.moveBy({ x: 4, y: 4 });
  await heldFinger.lift();

  expect(await readOutput(page, bridge)).toEqual(['90 3C 7F', '80 3C 00']);
});

test('a shared button stays held across a cue change', async ({ page, bridge, touchScreen }) => {
  await openShow(page, bridge.port);
  const heldFinger = await touchScreen.press(getButton(page, 'Hit'));

  await (await touchScreen.press(page.getByRole('button', { name: /^Cue 3:/ }))).lift();
  await page.getByRole('heading', { name: '3 Finale' }).waitFor();
  await heldFinger.lift();

  expect(await readOutput(page, bridge)).toEqual(['90 24 64', 'C0 05', '80 24 00']);
});

test('Next tapped with two fingers advances once', async ({ page, bridge, touchScreen }) => {
  await openShow(page, bridge.port);
  const center = await getCenter(getButton(page, 'Next cue: Ballad'));
  const firstFinger = await touchScreen.press(center);
  const secondFinger = await touchScreen.press({ x: center.x + 40, y: center.y });

  await firstFinger.lift();
  await secondFinger.lift();

  expect(await readOutput(page, bridge)).toEqual([]);
  await expect(page.getByText('Cue 2 of 3')).toBeVisible();
});

test('sliding off Next cancels it', async ({ page, bridge, touchScreen }) => {
  await openShow(page, bridge.port);
  const finger = await touchScreen.press(getButton(page, 'Next cue: Ballad'));

  await finger.moveBy({ x: 0, y: 80 });
  await finger.lift();

  expect(await readOutput(page, bridge)).toEqual([]);
  await expect(page.getByText('Cue 1 of 3')).toBeVisible();
});

test.describe('the second tap of a double tap', () => {
  /** Stops the page's timers, so the taps are within the interval on a machine of any speed. */
  async function doubleTap(page, point) {
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
    await page.touchscreen.tap(point.x, point.y);
    await page.clock.runFor(250);
    await page.touchscreen.tap(point.x, point.y);
    await page.clock.resume();
  }

  async function openShowWithToggle(page, size) {
    const toggle = createTestControl({ kind: 'toggle', label: 'Click', w: 8, h: 6 });
    const content = createTestProject({ cues: [...show.cues], controls: [toggle] });
    await page.clock.install();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page, { size, projects: [content], path: `/project/${content.project.id}` });
  }

  async function getReachableCenter(locator) {
    await locator.hover();
    return getCenter(locator);
  }

  test('does not reach the control under a sheet that closes', async ({ page }) => {
    await openShowWithToggle(page, 'phone');
    await getButton(page, 'Show setlist').tap();

    await doubleTap(page, await getReachableCenter(page.getByRole('button', { name: /^Cue 3:/ })));

    await expect(page.getByRole('switch', { name: 'Click' })).not.toBeChecked();
  });

  test('does not reach Next, which replaces Done', async ({ page }) => {
    await openShowWithToggle(page, 'tablet');
    await getButton(page, 'Edit').tap();

    await doubleTap(page, await getReachableCenter(getButton(page, 'Done')));

    await expect(getButton(page, 'Next cue: Ballad')).toBeVisible();
  });
});

test('a silent link releases a held note without replaying later presses', async ({
  page,
  bridge,
  touchScreen,
}) => {
  const proxy = await startFaultProxy(bridge.port);
  await openShow(page, proxy.port);
  const heldFinger = await touchScreen.press(getButton(page, 'Hit'));
  await expect.poll(() => bridge.outputMessages).toEqual(['90 24 64']);

  proxy.stall();
  await (await touchScreen.press(getButton(page, 'Intro'))).lift();
  await expect.poll(() => bridge.outputMessages).toEqual(['90 24 64', '80 24 00']);
  await expect(page.getByText('Searching', { exact: true }).last()).toHaveCSS(
    'color',
    'rgb(255, 159, 10)',
  );
  await heldFinger.lift();
  proxy.resume();
  await expect(page.getByRole('button', { name: /\bConnected/ })).toBeVisible();

  const noteOns = (await readOutput(page, bridge)).filter((message) => message.startsWith('9'));
  expect(noteOns).toEqual(['90 24 64']);
  await proxy.stop();
});

test('the current cue is restored after a restart without being sent', async ({ page, bridge }) => {
  await openShow(page, bridge.port);
  await page.getByRole('button', { name: /^Cue 3:/ }).tap();
  await getButton(page, 'Back').tap();
  await page.getByRole('button', { name: /^Tour/ }).tap();
  await getButton(page, 'Panic').waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: '3 Finale' })).toBeVisible();
  await expect(page.getByRole('button', { name: /\bConnected/ })).toBeVisible();
  expect(await readOutput(page, bridge)).toEqual(['C0 05']);
});

test('a pedal’s Page Down selects the next cue', async ({ page, bridge }) => {
  await openShow(page, bridge.port);

  await page.keyboard.press('PageDown');

  await expect(page.getByRole('heading', { name: '2 Ballad' })).toBeVisible();
});

test('a tap does not unlock the stage', async ({ page, bridge }) => {
  await openShow(page, bridge.port);
  await getButton(page, 'Lock the stage').tap();

  await page.getByRole('button', { name: /^Locked/ }).tap();

  await expect(getButton(page, 'Edit')).toBeHidden();
});

test('pressing and holding unlocks the stage', async ({ page, bridge, touchScreen }) => {
  await openShow(page, bridge.port);
  await getButton(page, 'Lock the stage').tap();

  await touchScreen.press(page.getByRole('button', { name: /^Locked/ }));

  await expect(getButton(page, 'Edit')).toBeVisible();
});

for (const size of ['tablet', 'phone', 'phoneLandscape']) {
  test(`the grid does not move with the cue or the connection (${size})`, async ({
    page,
    bridge,
  }) => {
    await openShow(page, bridge.port, size);
    const fader = page.getByRole('slider', { name: 'Piano' });
    const expectedBox = await fader.boundingBox();

    await getButton(page, 'Next cue: Ballad').tap();
    await bridge.kill();
    await page.getByText(/^Reconnecting to/).waitFor();

    expect(await fader.boundingBox()).toEqual(expectedBox);
  });
}

test.describe('with 500 cues', () => {
  const longShow = generateProject({ cueCount: 500, controlCount: 0 });

  test.beforeEach(({ page }) =>
    openApp(page, { projects: [longShow], path: `/project/${longShow.project.id}` }),
  );

  test('the setlist scrolls to a cue that was found by search', async ({ page }) => {
    await getButton(page, 'Search setlist').tap();
    await page.getByRole('textbox').fill('437');

    await page.getByRole('button', { name: /^Cue 437:/ }).tap();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: /^Cue 437:.*Current/ })).toBeInViewport({
      ratio: 1,
    });
  });

  test('scrolling the setlist selects nothing', async ({ page, touchScreen }) => {
    const finger = await touchScreen.press(page.getByRole('button', { name: /^Cue 8:/ }));

    await finger.moveBy({ x: 0, y: -300 });
    await finger.lift();

    await expect(page.getByRole('button', { name: /^Cue 1:/ })).not.toBeInViewport();
    await expect(page.getByText('Cue 1 of 500')).toBeVisible();
  });
});
