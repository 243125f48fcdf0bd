import type { MusicalKey } from '../musicalKeys';
import type { SampleEffectName, SamplePadName } from './sampleControls';

export interface SampleCue {
  title: string;
  sceneNumber: string;
  tempo: number | null;
  key: MusicalKey | null;
  notes: string;
  /** The label of the cue's own fader. */
  part: string;
  /** Three toggles, or one toggle beside the large button `pad`. */
  effects: SampleEffectName[];
  pad?: SamplePadName;
  /** The labels of the three small buttons. */
  sections: [string, string, string];
}

export const SAMPLE_CUES: readonly SampleCue[] = [
  {
    title: 'Walk-in',
    sceneNumber: '1',
    tempo: null,
    key: null,
    notes: 'House music until the stage manager’s go. Chime at five minutes.',
    part: 'House',
    effects: ['Haze'],
    pad: 'Chime',
    sections: ['Doors', 'Half', 'Dark'],
  },
  {
    title: 'Opener',
    sceneNumber: '1B',
    tempo: 120,
    key: 'E minor',
    notes: 'Start in the dark. Lights hit on the first chorus.',
    part: 'Synth',
    effects: ['Echo', 'Strobe', 'Drive'],
    sections: ['Intro', 'Verse', 'Hook'],
  },
  {
    title: 'Paper Lanterns',
    sceneNumber: '2A',
    tempo: 96,
    key: 'D major',
    notes: 'Piano alone for the first verse. Bells enter on the bridge.',
    part: 'Bells',
    effects: ['Shimmer', 'Reverb', 'Echo'],
    sections: ['Intro', 'Verse', 'Solo'],
  },
  {
    title: 'Northern Line',
    sceneNumber: '2B',
    tempo: 128,
    key: 'A minor',
    notes: 'Four-bar count-in. Bring the choir up in the second chorus.',
    part: 'Choir',
    effects: ['Shimmer', 'Loop', 'Drive'],
    sections: ['Intro', 'Verse', 'Hook'],
  },
  {
    title: 'Slow Burn',
    sceneNumber: '3',
    tempo: 72,
    key: 'Bb major',
    notes: 'Keep the organ under the vocal. Swell into the last chorus.',
    part: 'Organ',
    effects: ['Rotary'],
    pad: 'Swell',
    sections: ['Intro', 'Verse', 'Solo'],
  },
  {
    title: 'Glasshouse',
    sceneNumber: '4',
    tempo: 110,
    key: 'F# minor',
    notes: 'Loop the intro until the guitar change is done.',
    part: 'Arp',
    effects: ['Echo', 'Loop', 'Freeze'],
    sections: ['Intro', 'Build', 'Drop'],
  },
  {
    title: 'Ballad for June',
    sceneNumber: '5',
    tempo: 64,
    key: 'G major',
    notes: 'No click. Follow the singer and hold the last chord.',
    part: 'Cello',
    effects: ['Reverb'],
    pad: 'Rain',
    sections: ['Intro', 'Verse', 'Coda'],
  },
  {
    title: 'Static Bloom',
    sceneNumber: '6A',
    tempo: 140,
    key: 'C minor',
    notes: 'Close the filter through the build, then open it on the drop.',
    part: 'Bass',
    effects: ['Freeze', 'Strobe', 'Drive'],
    sections: ['Intro', 'Build', 'Drop'],
  },
  {
    title: 'Harbour Frost',
    sceneNumber: '6B',
    tempo: 84,
    key: 'Eb major',
    notes: 'Segue from Static Bloom. Waves under the spoken intro.',
    part: 'Horns',
    effects: ['Echo'],
    pad: 'Waves',
    sections: ['Talk', 'Verse', 'Hook'],
  },
  {
    title: 'Last Tram North',
    sceneNumber: '7',
    tempo: 132,
    key: 'A major',
    notes: 'Introduce the band over the vamp. Hard stop, then blackout.',
    part: 'Lead',
    effects: ['Rotary', 'Loop', 'Drive'],
    sections: ['Intro', 'Hook', 'Vamp'],
  },
  {
    title: 'Encore',
    sceneNumber: '8',
    tempo: 124,
    key: 'E major',
    notes: 'Let the crowd sing the first chorus. Confetti on the last one.',
    part: 'Brass',
    effects: ['Strobe'],
    pad: 'Confetti',
    sections: ['Intro', 'Hook', 'Tag'],
  },
  {
    title: 'Walk-out',
    sceneNumber: '9',
    tempo: null,
    key: null,
    notes: 'Bows, then house lights and music up together.',
    part: 'House',
    effects: ['Haze'],
    pad: 'Lights',
    sections: ['Bows', 'Half', 'Full'],
  },
];
