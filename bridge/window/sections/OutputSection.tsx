import { mdiUnfoldMoreHorizontal } from '@mdi/js';
import type { ReactElement } from 'react';

import {
  DEFAULT_OUTPUT_NAME,
  describeOutputProblem,
  listOutputNames,
  type OutputState,
} from '../../src/output/outputState';
import { Icon } from '../components/Icon';
import { ProblemRow } from '../components/ProblemRow';
import { Section } from '../components/Section';
import type { SendCommand } from '../useBridgeConnection';

interface OutputSectionProps {
  output: OutputState;
  sendCommand: SendCommand;
}

function listOptionNames(output: OutputState): string[] {
  return [...new Set([...listOutputNames(output), output.selectedName])];
}

function getOptionLabel(name: string, output: OutputState): string {
  const isDefault = name === DEFAULT_OUTPUT_NAME;
  if (isDefault && output.supportsVirtualPorts) return `${name} (virtual port)`;
  if (output.portNames.includes(name)) return name;
  return isDefault ? 'No output' : `${name} (not connected)`;
}

function getFooter({ status, selectedName }: OutputState): string | null {
  if (status !== 'open') return null;
  return selectedName === DEFAULT_OUTPUT_NAME
    ? `Choose “${selectedName}” as a MIDI input in your music or lighting software.`
    : `Messages from every connected device go to “${selectedName}”.`;
}

export function OutputSection({ output, sendCommand }: OutputSectionProps): ReactElement {
  const problem = describeOutputProblem(output);
  return (
    <Section title="MIDI output" footer={getFooter(output)}>
      <div className="row picker">
        <label htmlFor="output">Send to</label>
        <select
          id="output"
          value={output.selectedName}
          disabled={output.status === 'noMidiSystem'}
          onChange={(event) =>
            sendCommand({ type: 'selectOutput', outputName: event.target.value })
          }
        >
          {listOptionNames(output).map((name) => (
            <option key={name} value={name}>
              {getOptionLabel(name, output)}
            </option>
          ))}
        </select>
        <Icon path={mdiUnfoldMoreHorizontal} color="muted" />
      </div>
      {problem && <ProblemRow {...problem} />}
    </Section>
  );
}
