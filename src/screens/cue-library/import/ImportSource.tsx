import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FormScrollView } from '@/src/components/FormScrollView';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TextField } from '@/src/components/TextField';
import { useTheme } from '@/src/theme/useTheme';

import { ProblemBanner } from './ProblemBanner';

const EXAMPLE_LIST = 'Song, BPM, Key, Program\nOpener, 120, Em, 12\nSlow Burn, 72, Bb, 15';

interface ImportSourceProps {
  pastedText: string;
  error: string | null;
  isReading: boolean;
  onPastedTextChange: (text: string) => void;
  onPickFile: () => void;
}

export function ImportSource({
  pastedText,
  error,
  isReading,
  onPastedTextChange,
  onPickFile,
}: ImportSourceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FormScrollView>
      {error !== null && <ProblemBanner message={error} />}
      <ListSection title="From a spreadsheet">
        <ListRow
          icon="file-table-outline"
          title="Choose a file"
          titleColor="tint"
          subtitle="CSV or TSV, from Excel, Numbers or Google Sheets"
          accessory={
            isReading && (
              <ActivityIndicator aria-label="Reading the file" color={colors.textMuted} />
            )
          }
          hasChevron={!isReading}
          disabled={isReading}
          onPress={onPickFile}
        />
      </ListSection>
      <ListSection
        title="Or paste a list"
        footer="Paste cells from a spreadsheet, or one title on each line. You see the cues before they are added."
      >
        <TextField
          label="Pasted list"
          placeholder={EXAMPLE_LIST}
          value={pastedText}
          onChangeText={onPastedTextChange}
          multiline
          autoCorrect={false}
          style={styles.pastedText}
        />
      </ListSection>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  pastedText: { height: 200, paddingHorizontal: 16, paddingVertical: 12, textAlignVertical: 'top' },
});
