import type { ReactElement } from 'react';

import { Button, IconButton } from '@/src/components/Button';
import { Sheet } from '@/src/components/overlays/Sheet';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';

import { useOpenCueLibrary } from '../useOpenCueLibrary';
import { ProjectSetlist } from './ProjectSetlist';

interface SetlistSheetProps {
  onSearch: () => void;
  onClose: () => void;
}

/** The setlist where there is no sidebar. */
export function SetlistSheet({ onSearch, onClose }: SetlistSheetProps): ReactElement {
  const projectName = useProjectStore((state) => state.content.project.name);
  const isEditing = usePerformStore((state) => state.isEditing);
  const openCueLibrary = useOpenCueLibrary();

  function switchToCueLibrary(): void {
    onClose();
    openCueLibrary();
  }

  return (
    <Sheet
      title={projectName}
      left={
        isEditing ? (
          <Button label="Cue library" size="small" onPress={switchToCueLibrary} />
        ) : (
          <IconButton icon="magnify" label="Search setlist" onPress={onSearch} />
        )
      }
      isFullHeight
      onClose={onClose}
    >
      <ProjectSetlist onCueSelected={onClose} />
    </Sheet>
  );
}
