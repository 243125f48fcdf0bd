import type { MidiAddress } from '@/src/midi/messages';

import { createEmptyProject } from '../createProject';
import { CONTROL_DEFAULTS, CUE_DEFAULTS } from '../defaults';
import type { Control, ControlState, Cue, CueSend, ProjectContent } from '../types';
import {
  listSampleCueControls,
  type SampleControl,
  SHARED_SAMPLE_CONTROLS,
} from './sampleControls';
import { SAMPLE_CUES } from './sampleCues';

/** Programs and shared controls use this channel. Each cue's own controls use a later one. */
const MAIN_CHANNEL = 1;
/** CC 20 to 31 have no standard meaning. */
const FIRST_CC_NUMBER = 20;
const FIRST_NOTE_NUMBER = 60;

const SHARED_FADER_LEVELS: Record<string, number> = { Piano: 104, Pad: 72, Track: 90, Filter: 78 };
const CUE_FADER_LEVEL = 45;

/** Returns the show behind "Try a sample show". */
export function createSampleProject(createUuid: () => string): ProjectContent {
  const projectId = createUuid();
  const cues: Cue[] = [];
  const controls: Control[] = [];

  function addControls(
    sampleControls: readonly SampleControl[],
    cueId: string | null,
    channel: number,
  ): void {
    sampleControls.forEach((fields, index) => {
      const address = getSampleAddress(fields, index, channel);
      controls.push({
        ...CONTROL_DEFAULTS,
        ...fields,
        ...address,
        id: createUuid(),
        projectId,
        cueId,
      });
    });
  }

  addControls(SHARED_SAMPLE_CONTROLS, null, MAIN_CHANNEL);
  SAMPLE_CUES.forEach((sampleCue, position) => {
    const { title, sceneNumber, tempo, key, notes } = sampleCue;
    const fields = { id: createUuid(), projectId, position, title, sceneNumber, tempo, key, notes };
    cues.push({ ...CUE_DEFAULTS, ...fields, programSend: createProgramChange(position) });
    addControls(listSampleCueControls(sampleCue), fields.id, MAIN_CHANNEL + 1 + position);
  });

  const projectFields = { id: projectId, name: 'Winter Tour', defaultChannel: MAIN_CHANNEL };
  return { ...createEmptyProject(projectFields), cues, controls };
}

/** Returns the levels that the faders of the sample show `content` start at, by control id. */
export function getSampleControlStates({ controls }: ProjectContent): Map<string, ControlState> {
  const faders = controls.filter(({ kind }) => kind === 'fader');
  return new Map(
    faders.map(({ id, label }) => [
      id,
      { value: SHARED_FADER_LEVELS[label] ?? CUE_FADER_LEVEL, latched: false },
    ]),
  );
}

function getSampleAddress({ kind }: SampleControl, index: number, channel: number): MidiAddress {
  if (kind === 'smallButton')
    return { msgType: 'note', channel, number: FIRST_NOTE_NUMBER + index };
  return { msgType: 'cc', channel, number: FIRST_CC_NUMBER + index };
}

function createProgramChange(number: number): CueSend {
  return {
    type: 'programChange',
    channel: MAIN_CHANNEL,
    number,
    value: 0,
    bankMsb: null,
    bankLsb: null,
  };
}
