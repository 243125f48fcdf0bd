import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { usePerformStore } from '@/src/runtime/projectContext';

import { useOpenCueLibrary } from '../useOpenCueLibrary';

/** Says what to add next: cues first, then controls. */
export function EmptyGridPrompt(): ReactElement {
  const hasCues = usePerformStore((state) => state.currentCueId !== null);
  const isLocked = usePerformStore((state) => state.isLocked);
  const setEditing = usePerformStore((state) => state.setEditing);
  const openCueLibrary = useOpenCueLibrary();

  if (hasCues) {
    return (
      <EmptyState
        icon="tune-vertical"
        title="No controls on this cue"
        message="Add the faders, buttons and toggles that you play during it."
      >
        {!isLocked && (
          <Button
            label="Add controls"
            variant="filled"
            size="large"
            onPress={() => setEditing(true)}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="playlist-plus"
      title="No cues yet"
      message="Add a cue for each song or scene, or bring in your setlist from a spreadsheet."
    >
      {!isLocked && (
        <>
          <Button
            label="Add a cue"
            variant="filled"
            size="large"
            onPress={() => openCueLibrary('new')}
          />
          <Button
            label="Import a setlist"
            variant="plain"
            onPress={() => openCueLibrary('import')}
          />
        </>
      )}
    </EmptyState>
  );
}
