/** Thrown by an edit function whose result would break a rule. Users see `message`. */
export class EditRefusedError extends Error {
  override name = 'EditRefusedError';
}
