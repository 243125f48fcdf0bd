/**
 * Limits `editedText` to `maxLength` code points by shortening what the edit inserted into
 * `previousText`. Plain truncation would delete the text after the cursor.
 */
export function limitInsertion(
  previousText: string,
  editedText: string,
  maxLength: number,
): string {
  const codePoints = Array.from(editedText);
  const excessCount = codePoints.length - maxLength;
  if (excessCount <= 0) return editedText;

  const suffixLength = getCommonSuffixLength(Array.from(previousText), codePoints);
  codePoints.splice(Math.max(0, maxLength - suffixLength), excessCount);
  return codePoints.join('');
}

function getCommonSuffixLength(first: readonly string[], second: readonly string[]): number {
  let length = 0;
  while (length < first.length && first.at(-1 - length) === second.at(-1 - length)) length += 1;
  return length;
}
