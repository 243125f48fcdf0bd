import { limitInsertion } from './limitInsertion';

test.each([
  ['keeps an edit that fits', 'abc', 'abcde', 'abcde'],
  ['shortens a paste at the end', 'abc', 'abc12345', 'abc12'],
  ['keeps the text after a paste in the middle', 'abc', 'a12345bc', 'a12bc'],
  ['refuses an insertion into a full field', 'abcde', 'ab1cde', 'abcde'],
  ['shortens a paste that replaces everything', 'abc', '1234567', '12345'],
  ['counts an emoji as one', '', '🎹🎹🎹🎹🎹🎹', '🎹🎹🎹🎹🎹'],
])('limitInsertion %s', (_description, previousText, editedText, expectedText) => {
  expect(limitInsertion(previousText, editedText, 5)).toBe(expectedText);
});
