import type { ReactElement } from 'react';

import { BackButton } from '@/src/components/BackButton';
import { IconButton } from '@/src/components/Button';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LargeTitle } from '@/src/components/LargeTitle';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { useProjectStore } from '@/src/runtime/projectContext';
import { formatCount } from '@/src/utils/text';

import type { LibraryActions } from '../LibraryPrompt';

export function LibraryHeader({ onAddCue, onImport }: LibraryActions): ReactElement {
  const { isShort, isSplit } = useWindowLayout();
  const { content, undoStack, redoStack, undoEdit, redoEdit } = useProjectStore((state) => state);
  const titles = {
    title: 'Cue library',
    subtitle: `${content.project.name} · ${formatCount(content.cues.length, 'cue')}`,
  };

  return (
    <>
      <HeaderBar
        {...(isShort && titles)}
        left={<BackButton />}
        right={
          <>
            <IconButton
              icon="undo"
              label="Undo"
              disabled={undoStack.length === 0}
              onPress={undoEdit}
            />
            <IconButton
              icon="redo"
              label="Redo"
              disabled={redoStack.length === 0}
              onPress={redoEdit}
            />
            <IconButton icon="tray-arrow-down" label="Import cues" onPress={onImport} />
            <IconButton icon="plus" label="New cue" onPress={onAddCue} />
          </>
        }
      />
      {!isShort && <LargeTitle {...titles} variant={isSplit ? 'title' : 'largeTitle'} />}
    </>
  );
}
