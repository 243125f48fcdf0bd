import { type ReactElement, useState } from 'react';

import { Dialog } from '@/src/components/overlays/Dialog';
import type { MenuItem } from '@/src/components/overlays/MenuButton';
import { useAppRuntime, useNoticeStore } from '@/src/runtime/appContext';
import type { DeletedProjectSummary } from '@/src/storage/types';

import { ProjectList } from './ProjectList';
import { formatDaysLeft } from './projectText';
import { TaskDialogs } from './TaskDialogs';
import { useTaskRunner } from './useTaskRunner';

interface Confirmation {
  kind: 'restore' | 'purge';
  project: DeletedProjectSummary;
}

export function DeletedProjects({
  projects,
}: {
  projects: readonly DeletedProjectSummary[];
}): ReactElement {
  const { projectRepository } = useAppRuntime().storage;
  const showNotice = useNoticeStore((state) => state.showNotice);
  const taskRunner = useTaskRunner();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);

  function restoreProject({ id, name }: DeletedProjectSummary): void {
    closeConfirmation();
    taskRunner.runTask('Couldn’t restore the project', async () => {
      await projectRepository.restoreProject(id);
      showNotice(`Restored “${name}”`);
    });
  }

  function purgeProject({ id }: DeletedProjectSummary): void {
    closeConfirmation();
    taskRunner.runTask('Couldn’t delete the project', () => projectRepository.purgeProject(id));
  }

  function getMenuItems(project: DeletedProjectSummary): MenuItem[] {
    return [
      { label: 'Restore', icon: 'restore', onPress: () => restoreProject(project) },
      {
        label: 'Delete now',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setConfirmation({ kind: 'purge', project }),
      },
    ];
  }

  return (
    <>
      <ProjectList
        projects={projects}
        getDateText={({ deletedAt }) => formatDaysLeft(deletedAt)}
        getMenuItems={getMenuItems}
        onPress={(project) => setConfirmation({ kind: 'restore', project })}
      />
      {confirmation?.kind === 'restore' && (
        <Dialog
          title={`Restore “${confirmation.project.name}”?`}
          message="It goes back to your shows, where you can open it."
          actions={[
            { label: 'Cancel', onPress: closeConfirmation },
            {
              label: 'Restore',
              kind: 'primary',
              onPress: () => restoreProject(confirmation.project),
            },
          ]}
          onClose={closeConfirmation}
        />
      )}
      {confirmation?.kind === 'purge' && (
        <Dialog
          title={`Delete “${confirmation.project.name}” now?`}
          message="It is removed from this device for good. This can’t be undone."
          actions={[
            { label: 'Cancel', onPress: closeConfirmation },
            {
              label: 'Delete now',
              kind: 'destructive',
              onPress: () => purgeProject(confirmation.project),
            },
          ]}
          onClose={closeConfirmation}
        />
      )}
      <TaskDialogs taskRunner={taskRunner} />
    </>
  );
}
