export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Formats `count` with a noun that has a regular plural: "1 cue", "2,000 cues". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Parses a number with a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
