const MARKER_PATTERNS = [
  // "1. ", "1) ", "(1) ", "1: " and "1.Opener", but not "5:15".
  /\(?\d{1,4}[a-z]?[.):](?:\s+|(?=[^\d\s]))/,
  /#\d{1,4}[.:]?\s+/,
  // "1 - ", but not "1-2-3".
  /\d{1,3}\s*[-–—]\s+/,
  // Keycap emoji.
  /(?:\d\ufe0f?\u20e3|🔟)+\s*/,
  // Bullets and check boxes.
  /[-–—*+]\s+(?:\[[ xX]\]\s+)?/,
  /[•·◦▪●☐☑✓]\ufe0f?\s*/,
];
const LIST_MARKER = new RegExp(
  `^(?:${MARKER_PATTERNS.map(({ source }) => source).join('|')})(?=\\S)`,
);
const LEADING_NUMBER = /^\d+\s+/;

export function hasListMarker(text: string): boolean {
  return LIST_MARKER.test(text);
}

/**
 * Returns the pattern of the numbers or bullets that `titles` start with, or null. A bare
 * number is a marker only if the numbers count up, so "99 Steps" keeps its own.
 */
export function detectListMarker(titles: readonly string[]): RegExp | null {
  if (titles.filter(hasListMarker).length >= Math.min(2, titles.length)) return LIST_MARKER;

  const numbers = titles
    .filter((title) => LEADING_NUMBER.test(title))
    .map((title) => parseInt(title, 10));
  const isCounting = numbers.every(
    (number, index) => number === 1 || number - 1 === numbers[index - 1],
  );
  return isCounting && numbers.length > Math.max(1, titles.length / 2) ? LEADING_NUMBER : null;
}
