import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/src/theme/tokens';
import { useCardColor } from '@/src/theme/useTheme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A rounded search field whose `label` is also its placeholder. */
export function SearchField({ style, ...fieldProps }: SearchFieldProps): ReactElement {
  const backgroundColor = useCardColor();
  return (
    <View style={[styles.field, { backgroundColor }, style]}>
      <Icon name="magnify" size={22} color="textMuted" />
      <TextField
        placeholder={fieldProps.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...fieldProps}
      />
      {fieldProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textMuted"
          onPress={() => fieldProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    gap: 10,
    borderRadius: RADII.section,
  },
  input: { flex: 1 },
});
