import type { ReactElement } from 'react';

import { ListSection } from '@/src/components/ListSection';
import { StepperRow } from '@/src/components/StepperRow';
import { formatNoteName } from '@/src/midi/descriptions';
import { getCcHint } from '@/src/project/layout/ccMeanings';
import {
  CHANNEL_RANGE,
  DATA_BYTE_RANGE,
  DELAY_MS_RANGE,
  VELOCITY_RANGE,
} from '@/src/project/limits';
import type { DelayedSend } from '@/src/project/types';
import { useSettingsStore } from '@/src/runtime/appContext';

const DELAY_STEP_MS = 50;

const BANK_FIELDS = [
  { name: 'bankMsb', label: 'Bank MSB', hint: 'CC 0' },
  { name: 'bankLsb', label: 'Bank LSB', hint: 'CC 32' },
] as const;

export interface SendFieldsProps {
  send: DelayedSend;
  onChange: (send: DelayedSend) => void;
}

export function SendFields({ send, onChange }: SendFieldsProps): ReactElement {
  const isProgramChange = send.type === 'programChange';
  const ccHint = send.type === 'cc' ? getCcHint(send.number) : null;
  return (
    <>
      <ListSection footer={ccHint?.text} footerColor={ccHint?.isWarning ? 'warning' : 'textMuted'}>
        {isProgramChange ? (
          <ProgramRow send={send} onChange={onChange} />
        ) : (
          <NumberAndValueRows send={send} onChange={onChange} />
        )}
        <StepperRow
          label="Channel"
          value={send.channel}
          range={CHANNEL_RANGE}
          onChange={(channel) => onChange({ ...send, channel })}
        />
      </ListSection>
      {isProgramChange && (
        <ListSection
          title="Bank"
          footer="Sent just before the program. To leave a number out, tap it and delete it."
        >
          {BANK_FIELDS.map(({ name, ...rowProps }) => (
            <StepperRow
              key={name}
              {...rowProps}
              value={send[name]}
              range={DATA_BYTE_RANGE}
              onChange={(bank) => onChange({ ...send, [name]: bank })}
              onClear={() => onChange({ ...send, [name]: null })}
            />
          ))}
        </ListSection>
      )}
      <ListSection
        title="Timing"
        footer="Counted from the message before, or from selecting the cue."
      >
        <StepperRow
          label="Delay (ms)"
          value={send.delayMs}
          range={DELAY_MS_RANGE}
          step={DELAY_STEP_MS}
          onChange={(delayMs) => onChange({ ...send, delayMs })}
        />
      </ListSection>
    </>
  );
}

function ProgramRow({ send, onChange }: SendFieldsProps): ReactElement {
  const firstProgramNumber = useSettingsStore((state) => state.settings.firstProgramNumber);
  return (
    <StepperRow
      label="Program"
      value={send.number + firstProgramNumber}
      range={{ min: firstProgramNumber, max: DATA_BYTE_RANGE.max + firstProgramNumber }}
      onChange={(program) => onChange({ ...send, number: program - firstProgramNumber })}
    />
  );
}

function NumberAndValueRows({ send, onChange }: SendFieldsProps): ReactElement {
  const isNote = send.type === 'note';
  return (
    <>
      <StepperRow
        label={isNote ? 'Note number' : 'CC number'}
        hint={isNote ? formatNoteName(send.number) : undefined}
        value={send.number}
        range={DATA_BYTE_RANGE}
        onChange={(number) => onChange({ ...send, number })}
      />
      <StepperRow
        label={isNote ? 'Velocity' : 'Value'}
        value={send.value}
        range={isNote ? VELOCITY_RANGE : DATA_BYTE_RANGE}
        onChange={(value) => onChange({ ...send, value })}
      />
    </>
  );
}
