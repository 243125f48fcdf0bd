import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/Button';
import { Sheet } from '@/src/components/overlays/Sheet';
import type { CueFields } from '@/src/project/cues/cueEdits';
import { useNoticeStore } from '@/src/runtime/appContext';
import { formatCount } from '@/src/utils/text';

import { DiscardDialog } from '../DiscardDialog';
import { ImportPreview } from './ImportPreview';
import { ImportSource } from './ImportSource';
import { useSetlistImport } from './useSetlistImport';

interface ImportSheetProps {
  /** Returns false if the edit was refused. */
  onAddCues: (cues: readonly CueFields[]) => boolean;
  onClose: () => void;
}

/** Asks for a file or pasted text, and then previews the cues that it would add. */
export function ImportSheet({ onAddCues, onClose }: ImportSheetProps): ReactElement {
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [pastedText, setPastedText] = useState('');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { preview, sourceError, isReading, pickFile, readText, setDraft } = useSetlistImport();

  function addCues(cues: readonly CueFields[]): void {
    if (!onAddCues(cues)) return;
    showNotice(`Added ${formatCount(cues.length, 'cue')}.`);
    onClose();
  }

  function requestClose(): void {
    if (pastedText.trim() === '' && !preview) onClose();
    else setIsConfirmingClose(true);
  }

  const stepProps = preview
    ? {
        left: <Button label="Back" onPress={() => setDraft(null)} />,
        right: (
          <Button
            label={`Add ${formatCount(preview.cues.length, 'cue')}`}
            variant="filled"
            disabled={preview.problem !== null}
            onPress={() => addCues(preview.cues)}
          />
        ),
        children: <ImportPreview preview={preview} onDraftChange={setDraft} />,
      }
    : {
        left: <Button label="Cancel" onPress={requestClose} />,
        right: (
          <Button
            label="Preview"
            variant="filled"
            disabled={pastedText.trim() === ''}
            onPress={() => readText(pastedText)}
          />
        ),
        children: (
          <ImportSource
            pastedText={pastedText}
            error={sourceError}
            isReading={isReading}
            onPastedTextChange={setPastedText}
            onPickFile={() => void pickFile()}
          />
        ),
      };

  return (
    <>
      <Sheet
        title="Import cues"
        isFullHeight={preview !== null}
        maxWidth={720}
        onClose={requestClose}
        {...stepProps}
      />
      {isConfirmingClose && (
        <DiscardDialog
          title="Discard this list?"
          message="Its cues haven’t been added yet."
          onDiscard={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}
