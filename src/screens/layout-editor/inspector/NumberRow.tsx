import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Text } from '@/src/components/Text';
import { formatNoteName } from '@/src/midi/descriptions';
import { autoAssignNumbers } from '@/src/project/layout/autoAssign';
import { DATA_BYTE_RANGE } from '@/src/project/limits';
import { useApplyEdit, useProjectStore } from '@/src/runtime/projectContext';

import { UndoableStepperRow } from '../UndoableStepperRow';
import { listNumberHints } from './numberHints';
import type { ControlForm } from './useControlForm';

/** The window width from which Auto-assign fits beside a stepper that has no note name. */
const MIN_WIDTH_FOR_INLINE_BUTTON = 380;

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
  const isButtonInline = useWindowDimensions().width >= MIN_WIDTH_FOR_INLINE_BUTTON && !isNote;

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
      <UndoableStepperRow
        label="Number"
        value={number}
        range={DATA_BYTE_RANGE}
        onChange={setNumber}
      >
        {isNote && <Text color="textMuted">{formatNoteName(number)}</Text>}
        {isButtonInline && (
          <Button label="Auto-assign" variant="plain" onPress={autoAssignNumber} />
        )}
      </UndoableStepperRow>
      {!isButtonInline && (
        <ListRow title="Auto-assign" titleColor="tint" onPress={autoAssignNumber} />
      )}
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
