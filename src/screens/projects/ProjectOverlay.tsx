import type { ReactElement } from 'react';

import { Dialog } from '@/src/components/overlays/Dialog';
import { type ProjectSummary, RECENTLY_DELETED_DAY_COUNT } from '@/src/storage/types';

import { ProjectNameDialog } from './ProjectNameDialog';
import { ProjectSettingsSheet } from './ProjectSettingsSheet';
import type { ProjectActions } from './useProjectActions';

export type ProjectOverlayKind = 'rename' | 'settings' | 'delete';

interface ProjectOverlayProps {
  kind: ProjectOverlayKind;
  project: ProjectSummary;
  actions: ProjectActions;
  onClose: () => void;
}

/** The dialog or sheet that an item of the project menu opens. */
export function ProjectOverlay({
  kind,
  project,
  actions,
  onClose,
}: ProjectOverlayProps): ReactElement {
  function confirmDeletion(): void {
    onClose();
    actions.deleteProject(project.id);
  }

  switch (kind) {
    case 'rename':
      return (
        <ProjectNameDialog
          title="Rename project"
          submitLabel="Save"
          initialName={project.name}
          onSubmit={(name) => actions.renameProject(project.id, name, onClose)}
          onCancel={onClose}
        />
      );
    case 'settings':
      return <ProjectSettingsSheet project={project} onClose={onClose} />;
    case 'delete':
      return (
        <Dialog
          title={`Delete “${project.name}”?`}
          message={`This affects this device only. It stays in Recently deleted for ${RECENTLY_DELETED_DAY_COUNT} days.`}
          actions={[
            { label: 'Cancel', onPress: onClose },
            { label: 'Delete', kind: 'destructive', onPress: confirmDeletion },
          ]}
          onClose={onClose}
        />
      );
  }
}
