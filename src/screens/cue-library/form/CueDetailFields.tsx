import { type ReactElement, useRef } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/src/components/ListSection';
import { Text } from '@/src/components/Text';
import { TextField, type TextFieldHandle } from '@/src/components/TextField';
import { TextFieldRow } from '@/src/components/TextFieldRow';
import type { CueFormValues } from '@/src/project/cues/cueForm';
import {
  MAX_CUE_TITLE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SCENE_NUMBER_LENGTH,
} from '@/src/project/limits';

import { KeyRow } from './KeyRow';
import { TempoRow } from './TempoRow';

interface CueDetailFieldsProps {
  control: Control<CueFormValues>;
  /** Focuses the title on mount. */
  autoFocus: boolean;
  /** A change discards the text that is still being typed into the tempo. */
  loadCount: number;
}

/** Return moves from the title to the scene number, the tempo and the notes. */
export function CueDetailFields({
  control,
  autoFocus,
  loadCount,
}: CueDetailFieldsProps): ReactElement {
  const sceneRef = useRef<TextFieldHandle>(null);
  const tempoRef = useRef<TextFieldHandle>(null);
  const notesRef = useRef<TextFieldHandle>(null);

  return (
    <>
      <ListSection>
        <TitleField
          control={control}
          autoFocus={autoFocus}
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
        <TempoRow
          key={loadCount}
          ref={tempoRef}
          control={control}
          onSubmit={() => notesRef.current?.focus()}
        />
        <KeyRow control={control} />
      </ListSection>
      <ListSection title="Notes">
        <Controller
          control={control}
          name="notes"
          render={({ field }) => (
            <TextField
              ref={notesRef}
              label="Notes"
              placeholder="What you need to remember on stage"
              value={field.value}
              onChangeText={field.onChange}
              maxLength={MAX_NOTES_LENGTH}
              multiline
              style={styles.notes}
            />
          )}
        />
      </ListSection>
    </>
  );
}

interface TitleFieldProps extends Pick<CueDetailFieldsProps, 'control' | 'autoFocus'> {
  onSubmit: () => void;
}

function TitleField({ control, autoFocus, onSubmit }: TitleFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="title"
      render={({ field, fieldState: { error } }) => (
        <View style={styles.titleRow}>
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
          {error && (
            <Text role="alert" variant="subhead" color="danger" style={styles.titleError}>
              {error.message}
            </Text>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingHorizontal: 16 },
  title: { minHeight: 56 },
  titleError: { marginTop: -6, paddingBottom: 10 },
  notes: {
    minHeight: 124,
    maxHeight: 240,
    paddingHorizontal: 16,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
});
