import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { object } from 'yup';

import { Dialog } from '@/src/components/overlays/Dialog';
import { Text } from '@/src/components/Text';
import { TextField } from '@/src/components/TextField';
import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { MAX_PROJECT_NAME_LENGTH } from '@/src/project/limits';
import { PROJECT_SCHEMAS } from '@/src/project/schemas';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

const resolver = yupResolver(object({ name: PROJECT_SCHEMAS.name }));

interface ProjectNameDialogProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function ProjectNameDialog({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onCancel,
}: ProjectNameDialogProps): ReactElement {
  const { colors } = useTheme();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: initialName } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitName = (): void => void handleSubmit(({ name }) => onSubmit(name.trim()))();
  useAndroidBackButton(onCancel);

  return (
    <Dialog
      title={title}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: submitLabel, kind: 'primary', onPress: submitName },
      ]}
      // A stray tap outside the dialog must not discard typed text.
      onClose={fieldState.isDirty ? Keyboard.dismiss : onCancel}
    >
      <TextField
        label="Name"
        placeholder="Name"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
        maxLength={MAX_PROJECT_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        style={[
          styles.input,
          {
            backgroundColor: colors.surface,
            borderColor: fieldState.error ? colors.danger : colors.separator,
          },
        ]}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { marginTop: 8, paddingHorizontal: 12, borderWidth: 1, borderRadius: RADII.section },
});
