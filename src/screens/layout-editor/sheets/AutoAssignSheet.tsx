import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberStepper } from '@/src/components/NumberStepper';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Text } from '@/src/components/Text';
import {
  autoAssignNumbers,
  CHANNEL_FULL_MESSAGE,
  isAddressChanged,
  listAutoAssignTargets,
  type NumberAssignment,
  planAutoAssign,
} from '@/src/project/layout/autoAssign';
import { getControlName } from '@/src/project/layout/controlNames';
import { CHANNEL_RANGE } from '@/src/project/limits';
import type { Control } from '@/src/project/types';
import { useApplyEdit, usePerformStore, useProjectStore } from '@/src/runtime/projectContext';
import { playImpactHaptic } from '@/src/services/haptics';
import { formatCount } from '@/src/utils/text';

import { formatAddress } from '../addressText';
import { StatusLine } from '../StatusLine';

interface AutoAssignSheetProps {
  provisionalIds: readonly string[];
  onClose: () => void;
}

/** Previews Auto-assign for a channel, applies it, then lists the result with a way to undo it. */
export function AutoAssignSheet({ provisionalIds, onClose }: AutoAssignSheetProps): ReactElement {
  const undoEdit = useProjectStore((state) => state.undoEdit);
  const [result, setResult] = useState<readonly NumberAssignment[] | null>(null);

  function undoAssignment(): void {
    undoEdit();
    setResult(null);
  }

  return (
    <Sheet title="Auto-assign" maxWidth={460} onClose={onClose}>
      {result ? (
        <AssignmentResult assignments={result} onUndo={undoAssignment} onDone={onClose} />
      ) : (
        <AssignmentPreview provisionalIds={provisionalIds} onAssigned={setResult} />
      )}
    </Sheet>
  );
}

interface AssignmentPreviewProps {
  provisionalIds: readonly string[];
  onAssigned: (assignments: readonly NumberAssignment[]) => void;
}

function AssignmentPreview({ provisionalIds, onAssigned }: AssignmentPreviewProps): ReactElement {
  const applyEdit = useApplyEdit();
  const content = useProjectStore((state) => state.content);
  const cueId = usePerformStore((state) => state.currentCueId);
  const targets = useMemo(
    () => listAutoAssignTargets(content, cueId, provisionalIds),
    [content, cueId, provisionalIds],
  );
  const [channel, setChannel] = useState(targets[0]?.channel ?? content.project.defaultChannel);
  const plan = planAutoAssign(content, targets, channel);
  const changes = plan?.filter(isAddressChanged) ?? [];

  function assignNumbers(): void {
    const targetIds = targets.map(({ id }) => id);
    if (!applyEdit((current) => autoAssignNumbers(current, targetIds, channel))) return;
    onAssigned(changes);
    playImpactHaptic();
  }

  return (
    <>
      <FormScrollView contentStyle={styles.content}>
        <ListSection>
          <ListRow title="Channel">
            <NumberStepper
              label="Channel"
              value={channel}
              range={CHANNEL_RANGE}
              onChange={setChannel}
            />
          </ListRow>
        </ListSection>
        <StatusLine text={describePlan(plan)} isWarning={plan === null} />
        {targets.length > 0 && (
          <ListSection>
            {targets.map((control, index) => (
              <AssignmentRow key={control.id} control={control} assignment={plan?.[index]} />
            ))}
          </ListSection>
        )}
      </FormScrollView>
      <View style={styles.actions}>
        <Button
          label="Assign"
          variant="filled"
          size="large"
          disabled={changes.length === 0}
          onPress={assignNumbers}
          style={styles.action}
        />
      </View>
    </>
  );
}

function describePlan(plan: readonly NumberAssignment[] | null): string {
  if (plan === null) return CHANNEL_FULL_MESSAGE;
  if (!plan.some(isAddressChanged)) return 'Every control here already has its own number.';
  return 'New controls and duplicates each get their own number. The others keep theirs.';
}

interface AssignmentResultProps {
  assignments: readonly NumberAssignment[];
  onUndo: () => void;
  onDone: () => void;
}

function AssignmentResult({ assignments, onUndo, onDone }: AssignmentResultProps): ReactElement {
  return (
    <>
      <FormScrollView>
        <ListSection
          title={`${formatCount(assignments.length, 'control')} assigned`}
          footer="To teach your software a control, start its MIDI learn, tap the control here, then tap Test."
        >
          {assignments.map((assignment) => (
            <AssignmentRow
              key={assignment.control.id}
              control={assignment.control}
              assignment={assignment}
            />
          ))}
        </ListSection>
      </FormScrollView>
      <View style={styles.actions}>
        <Button label="Undo" size="large" onPress={onUndo} />
        <Button label="Done" variant="filled" size="large" onPress={onDone} style={styles.action} />
      </View>
    </>
  );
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
  actions: {
    flexDirection: 'row',
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 12,
    gap: 12,
  },
  action: { flex: 1 },
});
