import { CONTROL_COLORS } from '@/src/theme/tokens';

import { type Control, type Cue, type CueFilter, type Project, SCHEMA_VERSION } from './types';

export const PROJECT_DEFAULTS = {
  defaultChannel: 1,
  gridCols: 8,
  gridRows: 6,
  cueTriggerMode: 'select',
  schemaVersion: SCHEMA_VERSION,
} as const satisfies Partial<Project>;

export const CUE_DEFAULTS = {
  sceneNumber: null,
  tempo: null,
  key: null,
  notes: null,
  useSharedLayout: false,
  programSend: null,
  delayedSends: [],
} as const satisfies Partial<Cue>;

export const CONTROL_DEFAULTS = {
  cueId: null,
  label: '',
  icon: null,
  color: CONTROL_COLORS.blue,
  orientation: 'vertical',
  msgType: 'cc',
  velocity: 127,
  min: 0,
  max: 127,
  sendOnRelease: true,
} as const satisfies Partial<Control>;

export const EMPTY_CUE_FILTER: CueFilter = { text: '', key: null, minTempo: null, maxTempo: null };
