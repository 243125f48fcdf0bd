import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Text } from '@/src/components/Text';
import { formatNoteName } from '@/src/midi/descriptions';
import { autoAssignNumbers } from '@/src/project/layout/autoAssign';
import { DATA_BYTE_RANGE } from '@/src/project/limits';
import { useApplyEdit, useProjectStore } from '@/src/runtime/projectContext';

import { StepperRow } from '../StepperRow';
import { listNumberHints } from './numberHints';
import type { ControlForm } from './useControlForm';

interface NumberRowProps {
  form: ControlForm;
  onNumberChosen: () => void;
}

/** The CC or note number, with Auto-assign and any hints about the number below it. */
export function NumberRow({ form, onNumberChosen }: NumberRowProps): ReactElement {
  const applyEdit = useApplyEdit();
  const content = useProjectStore((state) => state.content);
  const { id, msgType, channel, number } = form.values;
  const isNote = msgType === 'note';

  function setNumber(value: number): void {
    form.typeField('number', value);
    onNumberChosen();
  }

  function autoAssignNumber(): void {
    // The field shows its typed text, not the new number, until it loses focus.
    Keyboard.dismiss();
    if (applyEdit((current) => autoAssignNumbers(current, [id], channel))) onNumberChosen();
  }

  return (
    <>
      <StepperRow label="Number" value={number} range={DATA_BYTE_RANGE} onChange={setNumber}>
        {isNote ? (
          <Text color="textMuted">{formatNoteName(number)}</Text>
        ) : (
          <Button label="Auto-assign" variant="plain" onPress={autoAssignNumber} />
        )}
      </StepperRow>
      {/* A note's name leaves no room for the button beside the stepper. */}
      {isNote && <ListRow title="Auto-assign" titleColor="tint" onPress={autoAssignNumber} />}
      {listNumberHints(content, form.values).map(({ text, isWarning }) => {
        const color = isWarning ? 'warning' : 'textMuted';
        return (
          <View key={text} style={styles.hint}>
            <Icon name={isWarning ? 'alert' : 'information-outline'} size={16} color={color} />
            <Text variant="caption" color={color} style={styles.hintText}>
              {text}
            </Text>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', paddingHorizontal: 16, paddingBottom: 8, gap: 6 },
  hintText: { flex: 1 },
});
