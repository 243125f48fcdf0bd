import type { Cue, DelayedSend } from './types';

type CueSendFields = Pick<Cue, 'programSend' | 'delayedSends'>;

/** Returns `programSend` and `delayedSends` as one ordered list. */
export function listCueSends({ programSend, delayedSends }: CueSendFields): DelayedSend[] {
  return programSend ? [{ ...programSend, delayMs: 0 }, ...delayedSends] : [...delayedSends];
}

/** The inverse of `listCueSends`: a first send without a delay becomes `programSend`. */
export function splitCueSends(sends: readonly DelayedSend[]): CueSendFields {
  const [firstSend, ...laterSends] = sends;
  if (!firstSend) return { programSend: null, delayedSends: [] };
  const { delayMs, ...programSend } = firstSend;
  if (delayMs > 0) return { programSend: null, delayedSends: sends };
  return { programSend, delayedSends: laterSends };
}
