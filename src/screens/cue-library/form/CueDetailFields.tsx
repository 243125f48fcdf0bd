import { type ReactElement, useRef } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ListSection } from '@/src/components/ListSection';
import { TextField, type TextFieldHandle } from '@/src/components/TextField';
import { TextFieldRow } from '@/src/components/TextFieldRow';
import type { CueFormValues } from '@/src/project/cues/cueForm';
import { MAX_CUE_TITLE_LENGTH, MAX_SCENE_NUMBER_LENGTH } from '@/src/project/limits';

import { FieldError } from './FieldError';
import { KeyRow } from './KeyRow';
import { NotesSection } from './NotesSection';
import { TempoRow } from './TempoRow';

interface CueDetailFieldsProps {
  control: Control<CueFormValues>;
  isNewCue: boolean;
  onSaveAndAddAnother: () => void;
}

/** Return moves through the fields, and from the blank notes of a new cue on to the next cue. */
export function CueDetailFields({
  control,
  isNewCue,
  onSaveAndAddAnother,
}: CueDetailFieldsProps): ReactElement {
  const sceneRef = useRef<TextFieldHandle>(null);
  const tempoRef = useRef<TextFieldHandle>(null);
  const keyRef = useRef<TextFieldHandle>(null);
  const notesRef = useRef<TextFieldHandle>(null);

  return (
    <>
      <ListSection>
        <TitleField
          control={control}
          autoFocus={isNewCue}
          onSubmit={() => sceneRef.current?.focus()}
        />
        <Controller
          control={control}
          name="sceneNumber"
          render={({ field }) => (
            <TextFieldRow
              ref={sceneRef}
              label="Scene number"
              placeholder="None"
              value={field.value}
              onChangeText={field.onChange}
              maxLength={MAX_SCENE_NUMBER_LENGTH}
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => tempoRef.current?.focus()}
            />
          )}
        />
        <TempoRow ref={tempoRef} control={control} onSubmit={() => keyRef.current?.focus()} />
        <KeyRow ref={keyRef} control={control} onSubmit={() => notesRef.current?.focus()} />
      </ListSection>
      <NotesSection
        ref={notesRef}
        control={control}
        onSubmit={isNewCue ? onSaveAndAddAnother : null}
      />
    </>
  );
}

interface TitleFieldProps {
  control: Control<CueFormValues>;
  autoFocus: boolean;
  onSubmit: () => void;
}

function TitleField({ control, autoFocus, onSubmit }: TitleFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="title"
      render={({ field, fieldState: { error } }) => (
        <>
          <TextField
            ref={field.ref}
            label="Title"
            placeholder="Title"
            variant="smallTitle"
            value={field.value}
            onChangeText={field.onChange}
            maxLength={MAX_CUE_TITLE_LENGTH}
            autoFocus={autoFocus}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={onSubmit}
            style={styles.title}
          />
          {error?.message !== undefined && <FieldError message={error.message} />}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 56, marginHorizontal: 16 },
});
