import type { ProblemText } from '../ProblemText';

/** The bridge's virtual port. On Windows, which has none, it selects a loopback port of this name. */
export const DEFAULT_OUTPUT_NAME = 'Cuelight';

export type OutputStatus = 'open' | 'noMidiSystem' | 'noLoopbackPort' | 'unplugged' | 'failed';

export interface OutputState {
  selectedName: string;
  status: OutputStatus;
  supportsVirtualPorts: boolean;
  /** The existing ports, without the bridge's virtual port. */
  portNames: string[];
}

/** Returns the outputs that can be opened now. */
export function listOutputNames({ supportsVirtualPorts, portNames }: OutputState): string[] {
  return supportsVirtualPorts ? [DEFAULT_OUTPUT_NAME, ...portNames] : portNames;
}

/** Returns the text that the window and the terminal show, or null if the output is open. */
export function describeOutputProblem({ status, selectedName }: OutputState): ProblemText | null {
  switch (status) {
    case 'open':
      return null;
    case 'noMidiSystem':
      return {
        title: 'MIDI isn’t available on this computer',
        advice:
          'Devices can connect, but their messages go nowhere. On Linux, install ALSA and load its sequencer (snd-seq). Then start Cuelight Bridge again.',
      };
    case 'noLoopbackPort':
      return {
        title: 'Create a loopback port',
        advice: `Windows needs one to pass MIDI between programs. Add a port named “${DEFAULT_OUTPUT_NAME}” in loopMIDI and it is chosen for you, or create a loopback in Windows MIDI Services and choose it above.`,
      };
    case 'unplugged':
      return {
        title: `“${selectedName}” isn’t connected`,
        advice: 'Sending resumes as soon as you plug it back in, or you can choose another output.',
      };
    case 'failed':
      return {
        title: `“${selectedName}” isn’t responding`,
        advice: 'Another program may be using it. Close that program, or choose another output.',
      };
  }
}
