import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SegmentedControl, type SegmentOption } from '@/src/components/SegmentedControl';
import { SwitchRow } from '@/src/components/SwitchRow';
import { Text } from '@/src/components/Text';
import { formatHexBytes } from '@/src/midi/descriptions';
import type { MessageType, MidiMessage } from '@/src/midi/messages';
import { getPressMessage, getReleaseMessage } from '@/src/perform/controlMessages';
import { CHANNEL_RANGE, DATA_BYTE_RANGE, VELOCITY_RANGE } from '@/src/project/limits';
import type { Control, ControlKind } from '@/src/project/types';

import { MESSAGE_TYPE_NAMES } from '../addressText';
import { UndoableStepperRow } from '../UndoableStepperRow';
import { NumberRow } from './NumberRow';
import type { ControlForm } from './useControlForm';

const NO_BREAK_SPACE = '\u00a0';

const MESSAGE_TYPE_OPTIONS: SegmentOption<MessageType>[] = [
  { label: MESSAGE_TYPE_NAMES.cc, value: 'cc' },
  { label: MESSAGE_TYPE_NAMES.note, value: 'note' },
];

const ACTION_NAMES: Record<ControlKind, { press: string; release: string }> = {
  fader: { press: 'Max', release: 'min' },
  button: { press: 'Press', release: 'release' },
  smallButton: { press: 'Press', release: 'release' },
  toggle: { press: 'On', release: 'off' },
};

interface MidiSectionProps {
  form: ControlForm;
  onNumberChosen: () => void;
}

export function MidiSection({ form, onNumberChosen }: MidiSectionProps): ReactElement {
  const { values, setField, typeField } = form;
  const { kind, msgType } = values;
  const isButton = kind === 'button' || kind === 'smallButton';
  // A CC toggle always sends 127 or 0, and a fader sends its level.
  const hasVelocity = isButton || (kind === 'toggle' && msgType === 'note');

  return (
    <ListSection title="MIDI" footer={<SentBytesText control={values} />}>
      <ListRow title="Message">
        <SegmentedControl
          label="Message"
          options={MESSAGE_TYPE_OPTIONS}
          value={msgType}
          onChange={(value) => setField('msgType', value)}
        />
      </ListRow>
      <UndoableStepperRow
        label="Channel"
        value={values.channel}
        range={CHANNEL_RANGE}
        onChange={(value) => typeField('channel', value)}
      />
      <NumberRow form={form} onNumberChosen={onNumberChosen} />
      {hasVelocity && (
        <UndoableStepperRow
          label="Velocity"
          value={values.velocity}
          range={VELOCITY_RANGE}
          onChange={(value) => typeField('velocity', value)}
        />
      )}
      {kind === 'fader' && (
        <>
          <UndoableStepperRow
            label="Minimum"
            value={values.min}
            range={DATA_BYTE_RANGE}
            onChange={(value) => typeField('min', value)}
          />
          <UndoableStepperRow
            label="Maximum"
            value={values.max}
            range={DATA_BYTE_RANGE}
            onChange={(value) => typeField('max', value)}
          />
        </>
      )}
      {isButton && msgType === 'cc' && (
        <SwitchRow
          title="Send on release"
          value={values.sendOnRelease}
          onChange={(value) => setField('sendOnRelease', value)}
        />
      )}
    </ListSection>
  );
}

/** Reads "Press sends B0 14 7F, release sends B0 14 00". It must be inside a `Text`. */
function SentBytesText({ control }: { control: Control }): ReactElement {
  const { press, release } = ACTION_NAMES[control.kind];
  const releaseMessage = getReleaseMessage(control);
  return (
    <>
      {press} sends <HexBytes message={getPressMessage(control)} />, {release} sends{' '}
      {releaseMessage ? <HexBytes message={releaseMessage} /> : 'nothing'}
    </>
  );
}

function HexBytes({ message }: { message: MidiMessage }): ReactElement {
  return (
    <Text variant="monoCaption" color="textMuted">
      {formatHexBytes(message).replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
}
