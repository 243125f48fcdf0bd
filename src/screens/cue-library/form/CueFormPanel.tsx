import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { HeaderBar } from '@/src/components/HeaderBar';
import { Sheet } from '@/src/components/overlays/Sheet';

import { useLibraryLayout } from '../useLibraryLayout';
import { CueDetailFields } from './CueDetailFields';
import { SendListSection } from './SendListSection';
import type { CueEditor } from './useCueEditor';

const MAX_SHEET_WIDTH = 760;

/** The cue form: the detail pane of the split layout, or else a sheet. */
export function CueFormPanel({ editor }: { editor: CueEditor }): ReactElement {
  const { isSplit, isFormWide } = useLibraryLayout();
  const confirmation = editor.savedTitle && `Saved “${editor.savedTitle}”`;

  useEffect(() => {
    if (confirmation) AccessibilityInfo.announceForAccessibility(confirmation);
  }, [confirmation]);

  const addAnotherButton = (
    <Button
      label="Save and add another"
      onPress={editor.saveAndAddAnother}
      style={!isFormWide && styles.footerButton}
    />
  );
  const headerProps = {
    title: editor.cue ? 'Edit cue' : 'New cue',
    subtitle: confirmation,
    left: <Button label="Cancel" onPress={editor.cancelForm} />,
    right: (
      <>
        {isFormWide && addAnotherButton}
        <Button label="Save" variant="filled" onPress={editor.saveAndClose} />
      </>
    ),
  };
  const body = (
    <>
      {/* Consecutive new cues share one form, so the keyboard stays up between them. */}
      <FormScrollView
        key={editor.cue?.id}
        contentStyle={isSplit && isFormWide && styles.wideContent}
      >
        <CueDetailFields
          control={editor.control}
          isNewCue={editor.cue === null}
          onSaveAndAddAnother={editor.saveAndAddAnother}
        />
        <SendListSection control={editor.control} />
      </FormScrollView>
      {!isFormWide && addAnotherButton}
    </>
  );

  if (!isSplit) {
    return (
      <Sheet {...headerProps} isFullHeight maxWidth={MAX_SHEET_WIDTH} onClose={editor.cancelForm}>
        {body}
      </Sheet>
    );
  }
  return (
    <>
      <HeaderBar {...headerProps} />
      {body}
    </>
  );
}

const styles = StyleSheet.create({
  wideContent: { paddingHorizontal: 24, paddingTop: 20 },
  footerButton: { marginHorizontal: 16, marginVertical: 8 },
});
