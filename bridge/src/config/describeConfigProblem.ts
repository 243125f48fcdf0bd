import type { ProblemText } from '../ProblemText';
import type { ConfigProblem } from './configFile';

/** Returns the text that the window and the terminal show for `problem`. */
export function describeConfigProblem({ kind, filePath }: ConfigProblem): ProblemText {
  switch (kind) {
    case 'corrupt':
      return {
        title: 'Your saved settings were damaged',
        advice: `Pair your devices and choose your MIDI output again. The damaged file is kept as ${filePath}`,
      };
    case 'newerVersion':
      return {
        title: 'Your settings are from a newer Cuelight Bridge',
        advice: `Update Cuelight Bridge to use them. Until then, changes last only until you quit, and nothing is written to ${filePath}`,
      };
    case 'unreadable':
      return {
        title: 'Your saved settings couldn’t be read',
        advice: `Changes last only until you quit. Check that you can open ${filePath}, then start Cuelight Bridge again.`,
      };
    case 'writeFailed':
      return {
        title: 'Your settings couldn’t be saved',
        advice: `Changes last only until you quit. Check that the disk has space and that you can write to ${filePath}`,
      };
  }
}
