import type { ReactElement, Ref } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ListSection } from '@/src/components/ListSection';
import { TextField, type TextFieldHandle } from '@/src/components/TextField';
import type { CueFormValues } from '@/src/project/cues/cueForm';
import { MAX_NOTES_LENGTH } from '@/src/project/limits';

interface NotesSectionProps {
  ref: Ref<TextFieldHandle>;
  control: Control<CueFormValues>;
  /** Called for Return while the notes are blank. After any text, Return starts a new line. */
  onSubmit: (() => void) | null;
}

export function NotesSection({ ref, control, onSubmit }: NotesSectionProps): ReactElement {
  const { value: notes, onChange: setNotes } = useController({ control, name: 'notes' }).field;
  const submitsOnReturn = onSubmit !== null && notes.trim() === '';

  function handleChangeText(text: string): void {
    setNotes(text);
    // Not `submitBehavior`: Android chooses the Return key on focus, before any notes are typed.
    if (submitsOnReturn && text === `${notes}\n`) onSubmit();
  }

  return (
    <ListSection title="Notes">
      <TextField
        ref={ref}
        label="Notes"
        placeholder={
          onSubmit
            ? 'Add notes, or press Return to save and start the next cue'
            : 'What you need to remember on stage'
        }
        value={notes}
        onChangeText={handleChangeText}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        style={styles.notes}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  notes: {
    minHeight: 124,
    maxHeight: 240,
    paddingHorizontal: 16,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
});
