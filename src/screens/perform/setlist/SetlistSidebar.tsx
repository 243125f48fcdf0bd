import type { ReactElement } from 'react';

import { BackButton } from '@/src/components/BackButton';
import { Button, IconButton } from '@/src/components/Button';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LargeTitle } from '@/src/components/LargeTitle';
import { useCurrentCue, usePerformStore, useProjectStore } from '@/src/runtime/projectContext';

import { useOpenCueLibrary } from '../useOpenCueLibrary';
import { ProjectSetlist } from './ProjectSetlist';

export function SetlistSidebar({ onSearch }: { onSearch: () => void }): ReactElement {
  const projectName = useProjectStore((state) => state.content.project.name);
  const cueCount = useProjectStore((state) => state.content.cues.length);
  const isEditing = usePerformStore((state) => state.isEditing);
  const isLocked = usePerformStore((state) => state.isLocked);
  const cue = useCurrentCue();
  const openCueLibrary = useOpenCueLibrary();

  const editButtons = (
    <>
      <Button label="Cue library" onPress={() => openCueLibrary()} />
      <IconButton icon="plus" label="New cue" onPress={() => openCueLibrary('new')} />
    </>
  );

  return (
    <>
      <HeaderBar
        left={!isLocked && <BackButton />}
        right={
          isEditing ? (
            editButtons
          ) : (
            <IconButton icon="magnify" label="Search setlist" onPress={onSearch} />
          )
        }
      />
      <LargeTitle
        variant="title"
        title={projectName}
        subtitle={cue ? `Cue ${cue.position + 1} of ${cueCount}` : '0 cues'}
      />
      <ProjectSetlist />
    </>
  );
}
