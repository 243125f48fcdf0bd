import { type ReactElement, useState } from 'react';

import type { MenuItem } from '@/src/components/overlays/MenuButton';
import type { ProjectSummary } from '@/src/storage/types';

import { ProjectList } from './ProjectList';
import { ProjectOverlay, type ProjectOverlayKind } from './ProjectOverlay';
import { formatModifiedDate } from './projectText';
import type { ProjectActions } from './useProjectActions';

interface ActiveProjectsProps {
  projects: readonly ProjectSummary[];
  actions: ProjectActions;
  onOpen: (projectId: string) => void;
}

/** The projects that are not deleted, each with its menu. */
export function ActiveProjects({ projects, actions, onOpen }: ActiveProjectsProps): ReactElement {
  const [overlay, setOverlay] = useState<{ kind: ProjectOverlayKind; id: string } | null>(null);
  const overlayProject = projects.find(({ id }) => id === overlay?.id);

  function getMenuItems({ id, syncEnabled }: ProjectSummary): MenuItem[] {
    return [
      {
        label: 'Rename',
        icon: 'pencil-outline',
        onPress: () => setOverlay({ kind: 'rename', id }),
      },
      {
        label: 'Duplicate',
        icon: 'content-duplicate',
        onPress: () => actions.duplicateProject(id, syncEnabled),
      },
      { label: 'Export', icon: 'export-variant', onPress: () => actions.exportProject(id) },
      {
        label: 'Project settings',
        icon: 'tune-variant',
        onPress: () => setOverlay({ kind: 'settings', id }),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setOverlay({ kind: 'delete', id }),
      },
    ];
  }

  return (
    <>
      <ProjectList
        projects={projects}
        getDateText={({ updatedAt }) => formatModifiedDate(updatedAt)}
        getMenuItems={getMenuItems}
        onPress={({ id }) => onOpen(id)}
      />
      {overlay && overlayProject && (
        <ProjectOverlay
          kind={overlay.kind}
          project={overlayProject}
          actions={actions}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
