import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { useProjectStore } from '@/src/runtime/projectContext';

export interface LibraryActions {
  onAddCue: () => void;
  onImport: () => void;
}

/** Fills the pane that has neither cues nor a form, and offers the two ways to add cues. */
export function LibraryPrompt({ onAddCue, onImport }: LibraryActions): ReactElement {
  const hasCues = useProjectStore((state) => state.content.cues.length > 0);
  return (
    <EmptyState
      icon="playlist-music"
      title={hasCues ? 'No cue selected' : 'No cues yet'}
      message={
        hasCues
          ? 'Tap a cue to edit it, or drag its handle to move it.'
          : 'Add a cue for each song or scene, or bring in the list that you already have.'
      }
    >
      <Button label="Add a cue" variant="filled" size="large" onPress={onAddCue} />
      <Button label="Import a setlist" variant="plain" onPress={onImport} />
    </EmptyState>
  );
}
