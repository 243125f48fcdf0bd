import { createTestCueSend } from '@/test/factories';

import { CUE_FORM_SCHEMA, EMPTY_CUE_FORM, getCueFields } from './cueForm';

test.each([
  ['only spaces', '   ', false],
  ['120 code points', '🎹'.repeat(120), true],
  ['121 code points', 'a'.repeat(121), false],
])('a title of %s', (_name, title, isValid) => {
  expect(CUE_FORM_SCHEMA.isValidSync({ ...EMPTY_CUE_FORM, title })).toBe(isValid);
});

test.each([
  { sendCount: 8, delayMs: 0, isValid: true },
  { sendCount: 9, delayMs: 0, isValid: false },
  { sendCount: 7, delayMs: 100, isValid: true },
  { sendCount: 8, delayMs: 100, isValid: false },
])(
  '$sendCount sends with a delay of $delayMs ms are valid: $isValid',
  ({ sendCount, delayMs, isValid }) => {
    const sends = Array.from({ length: sendCount }, () => ({ ...createTestCueSend(), delayMs }));

    expect(CUE_FORM_SCHEMA.isValidSync({ ...EMPTY_CUE_FORM, title: 'Opener', sends })).toBe(
      isValid,
    );
  },
);

test('getCueFields stores blank fields as null', () => {
  expect(
    getCueFields({ ...EMPTY_CUE_FORM, title: ' Opener ', sceneNumber: ' ', notes: '\n' }),
  ).toEqual({
    title: 'Opener',
    sceneNumber: null,
    tempo: null,
    key: null,
    notes: null,
    programSend: null,
    delayedSends: [],
  });
});
