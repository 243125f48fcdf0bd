import { CONTROL_DEFAULTS, CUE_DEFAULTS, PROJECT_DEFAULTS } from '@/src/project/defaults';
import type { Control, Cue, CueSend, Project, ProjectContent } from '@/src/project/types';

const TEST_TIMESTAMP = '2026-01-01T12:00:00.000Z';

let uuidCount = 0;

/** Returns a well-formed UUID that is unique within the process. */
export function createTestUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function createTestCue(fields: Partial<Cue> = {}): Cue {
  return {
    ...CUE_DEFAULTS,
    id: createTestUuid(),
    projectId: '',
    position: 0,
    title: 'Cue',
    ...fields,
  };
}

/** Returns Program Change 0 on channel 1 unless `fields` say otherwise. */
export function createTestCueSend(fields: Partial<CueSend> = {}): CueSend {
  return {
    type: 'programChange',
    channel: 1,
    number: 0,
    value: 0,
    bankMsb: null,
    bankLsb: null,
    ...fields,
  };
}

/** Returns a shared 1×1 button on CC 20, channel 1, unless `fields` say otherwise. */
export function createTestControl(fields: Partial<Control> = {}): Control {
  return {
    ...CONTROL_DEFAULTS,
    id: createTestUuid(),
    projectId: '',
    kind: 'button',
    label: 'Button',
    col: 0,
    row: 0,
    w: 1,
    h: 1,
    channel: 1,
    number: 20,
    ...fields,
  };
}

interface TestProjectParts {
  project?: Partial<Project>;
  cues?: readonly Cue[];
  controls?: readonly Control[];
}

/** Assembles content, setting every `projectId` and `position`. */
export function createTestProject(parts: TestProjectParts = {}): ProjectContent {
  const project: Project = {
    ...PROJECT_DEFAULTS,
    id: createTestUuid(),
    name: 'Tour',
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    ...parts.project,
  };
  const { cues = [], controls = [] } = parts;
  return {
    project,
    cues: cues.map((cue, position) => ({ ...cue, projectId: project.id, position })),
    controls: controls.map((control) => ({ ...control, projectId: project.id })),
  };
}
