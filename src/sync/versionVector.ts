/** The number of edits that each device has contributed, by device id. */
export type VersionVector = Readonly<Record<string, number>>;

export function incrementVector(vector: VersionVector, deviceId: string): VersionVector {
  return { ...vector, [deviceId]: (vector[deviceId] ?? 0) + 1 };
}

/** Returns whether `vector` includes every edit of `otherVector`. */
export function includesVector(vector: VersionVector, otherVector: VersionVector): boolean {
  return Object.entries(otherVector).every(
    ([deviceId, editCount]) => (vector[deviceId] ?? 0) >= editCount,
  );
}

export function mergeVectors(first: VersionVector, second: VersionVector): VersionVector {
  const mergedVector = { ...first };
  for (const [deviceId, editCount] of Object.entries(second)) {
    mergedVector[deviceId] = Math.max(first[deviceId] ?? 0, editCount);
  }
  return mergedVector;
}

/** Returns the same text for equal vectors, whatever the order of their keys. */
export function serializeVector(vector: VersionVector): string {
  return JSON.stringify(vector, Object.keys(vector).sort());
}
