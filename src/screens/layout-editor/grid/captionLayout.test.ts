import { getCaptionLayout } from './captionLayout';

test.each([
  [200, 1, 'CC 102'],
  [200, 3, 'CC 102 · Ch 3'],
  [96, 3, 'CC 102'],
  [26, 3, '102'],
])('a control %i pt wide on channel %i has the caption "%s"', (width, channel, expectedText) => {
  const address = { msgType: 'cc', channel, number: 102 } as const;

  const { text } = getCaptionLayout(
    { address, defaultChannel: 1, markCount: 1 },
    { width, height: 100 },
  );

  expect(text).toBe(expectedText);
});

test('a narrow fader shows a channel other than the default on its own line', () => {
  const address = { msgType: 'cc', channel: 3, number: 20 } as const;

  const layout = getCaptionLayout(
    { address, defaultChannel: 1, markCount: 0 },
    { width: 41, height: 360 },
  );

  expect(layout).toMatchObject({ text: 'CC 20', channelText: 'Ch 3' });
});
