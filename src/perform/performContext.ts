import type { ProjectContent } from '@/src/project/types';

import type { ControlOutput } from './controlOutput';
import type { ControlSurface } from './controlSurface';
import type { CueSelection } from './cueSelection';
import type { CueSender } from './cueSender';
import type { PerformStatus } from './types';

/** What the actions of one session share. Each action sends first and publishes last. */
export interface PerformContext {
  output: ControlOutput;
  surface: ControlSurface;
  cueSender: CueSender;
  getContent: () => ProjectContent;
  getStatus: () => PerformStatus;
  /** Returns true once the project is closed. A queued gesture or key event can still arrive. */
  isDisposed: () => boolean;
  /** Writes `changes`, the visible control states and the cue's delivery state to the store. */
  publishStatus: (changes?: Partial<PerformStatus>) => void;
  /** Shows the controls of the current cue of `selection`, then saves and publishes it. */
  applySelection: (selection: CueSelection) => void;
  /** Releases the held controls and leaves no timer that could send later. */
  stopSending: () => void;
}
