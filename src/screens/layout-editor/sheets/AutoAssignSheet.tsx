import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import { StepperRow } from '@/src/components/StepperRow';
import { Text } from '@/src/components/Text';
import {
  CHANNEL_FULL_MESSAGE,
  isAddressChanged,
  type NumberAssignment,
} from '@/src/project/layout/autoAssign';
import { getControlName } from '@/src/project/layout/controlNames';
import { CHANNEL_RANGE } from '@/src/project/limits';
import type { Control } from '@/src/project/types';
import { formatCount } from '@/src/utils/text';

import { formatAddress } from '../addressText';
import { StatusLine } from '../StatusLine';
import type { AutoAssignModel } from '../useAutoAssign';

const MIDI_LEARN_HINT =
  'To teach your software a control, start its MIDI learn, then tap the control and Test.';

/** Lists what Auto-assign has done, and offers another channel or Undo. */
export function AutoAssignSheet({
  result,
  assignNumbers,
  keepResult,
  undoResult,
}: AutoAssignModel): ReactElement | null {
  if (!result) return null;
  const { channel, targets, assignments } = result;
  const changeCount = assignments?.filter(isAddressChanged).length ?? 0;

  return (
    <Sheet
      title="Auto-assign"
      maxWidth={460}
      left={<Button label="Undo" size="small" disabled={changeCount === 0} onPress={undoResult} />}
      right={<IconButton icon="check" label="Close" variant="filled" onPress={keepResult} />}
      onClose={keepResult}
    >
      <FormScrollView contentStyle={styles.content}>
        <ListSection>
          <StepperRow
            label="Channel"
            value={channel}
            range={CHANNEL_RANGE}
            onChange={assignNumbers}
          />
        </ListSection>
        <StatusLine
          text={assignments ? describeChangeCount(changeCount) : CHANNEL_FULL_MESSAGE}
          isWarning={!assignments}
        />
        {targets.length > 0 && (
          <ListSection footer={MIDI_LEARN_HINT}>
            {targets.map((control, index) => (
              <AssignmentRow key={control.id} control={control} assignment={assignments?.[index]} />
            ))}
          </ListSection>
        )}
      </FormScrollView>
    </Sheet>
  );
}

function describeChangeCount(changeCount: number): string {
  if (changeCount === 0)
    return 'Nothing to change. Auto-assign numbers new controls and duplicates.';
  return `${formatCount(changeCount, 'control')} renumbered.`;
}

interface AssignmentRowProps {
  control: Control;
  /** Undefined on a full channel, where the control keeps its address. */
  assignment: NumberAssignment | undefined;
}

function AssignmentRow({ control, assignment }: AssignmentRowProps): ReactElement {
  const { channel, number } = assignment ?? control;
  const impliedChannel = channel === control.channel ? channel : undefined;
  const oldText = formatAddress(control, impliedChannel);
  const newText = formatAddress({ msgType: control.msgType, channel, number }, impliedChannel);
  return (
    <ListRow title={getControlName(control)}>
      <Text variant="subhead" color="textMuted">
        {newText !== oldText && `${oldText} → `}
        <Text variant="subhead" weight="semibold">
          {newText}
        </Text>
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
