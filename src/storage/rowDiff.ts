interface IdentifiedRow {
  readonly id: string;
}

/**
 * Returns, by id, the index of each of `rows` that is not the same object at the same index in
 * `otherRows`. Most edits change only a few rows, so the map is small.
 */
export function indexDifferingRows(
  rows: readonly IdentifiedRow[],
  otherRows: readonly IdentifiedRow[],
): Map<string, number> {
  const indexes = new Map<string, number>();
  if (rows === otherRows) return indexes;
  rows.forEach((row, index) => {
    if (row !== otherRows[index]) indexes.set(row.id, index);
  });
  return indexes;
}

/** Returns the ids that are in `rows` and not in `otherRows`. */
export function subtractIds(
  rows: readonly IdentifiedRow[],
  otherRows: readonly IdentifiedRow[],
): string[] {
  const otherIndexes = indexDifferingRows(otherRows, rows);
  return Array.from(indexDifferingRows(rows, otherRows).keys()).filter(
    (id) => !otherIndexes.has(id),
  );
}
