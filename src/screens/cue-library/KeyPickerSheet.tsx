import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SearchField } from '@/src/components/SearchField';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { parseMusicalKey } from '@/src/project/cues/parseMusicalKey';
import { formatMusicalKey, MUSICAL_KEYS, type MusicalKey } from '@/src/project/musicalKeys';
import { playSelectionHaptic } from '@/src/services/haptics';
import { RADII } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

const KEY_GROUPS = [
  { title: 'Major', keys: MUSICAL_KEYS.filter((key) => key.endsWith('major')) },
  { title: 'Minor', keys: MUSICAL_KEYS.filter((key) => key.endsWith('minor')) },
];

interface KeyPickerSheetProps {
  value: MusicalKey | null;
  /** The label of the button that picks null. */
  emptyLabel: string;
  onChange: (key: MusicalKey | null) => void;
  onClose: () => void;
}

/** The 24 keys. Typing a key in any spelling highlights it, and Return picks it. */
export function KeyPickerSheet({
  value,
  emptyLabel,
  onChange,
  onClose,
}: KeyPickerSheetProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const highlightedKey = typedText === '' ? value : parseMusicalKey(typedText);

  function pickKey(key: MusicalKey | null): void {
    onChange(key);
    onClose();
    playSelectionHaptic();
  }

  return (
    <Sheet
      title="Key"
      onClose={onClose}
      left={<Button label="Cancel" onPress={onClose} />}
      right={<Button label={emptyLabel} onPress={() => pickKey(null)} />}
    >
      <FormScrollView>
        <SearchField
          label="Type a key, such as Em or Gb"
          value={typedText}
          onChangeText={setTypedText}
          enterKeyHint="done"
          onSubmitEditing={() => highlightedKey && pickKey(highlightedKey)}
        />
        {KEY_GROUPS.map(({ title, keys }) => (
          <ListSection key={title} title={title}>
            <View role="radiogroup" aria-label={title} style={styles.grid}>
              {keys.map((key) => (
                <KeyButton
                  key={key}
                  musicalKey={key}
                  isSelected={key === highlightedKey}
                  onPress={() => pickKey(key)}
                />
              ))}
            </View>
          </ListSection>
        ))}
      </FormScrollView>
    </Sheet>
  );
}

interface KeyButtonProps {
  musicalKey: MusicalKey;
  isSelected: boolean;
  onPress: () => void;
}

function KeyButton({ musicalKey, isSelected, onPress }: KeyButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const label = formatMusicalKey(musicalKey);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.key,
        isShort && styles.singleRowKey,
        isSelected && { backgroundColor: colors.tintFill },
      ]}
    >
      <Text
        variant="headline"
        color={isSelected ? 'onTintFill' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label.replace(' major', '').replace(' minor', 'm')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  key: {
    flexBasis: '16%',
    flexGrow: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.section - 2,
  },
  singleRowKey: { flexBasis: '8%' },
});
