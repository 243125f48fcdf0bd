import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EditRefusedError } from '@/src/project/EditRefusedError';
import { changeProjectSettings, type ProjectSettings } from '@/src/project/projectSettings';
import { useAppRuntime, useNoticeStore } from '@/src/runtime/appContext';
import { playWarningHaptic } from '@/src/services/haptics';
import type { ProjectSummary } from '@/src/storage/types';

interface ProjectSettingsForm {
  values: ProjectSummary;
  /** Why the last change of the grid size was refused. */
  gridRefusal: string | null;
  changeSettings: (changes: Partial<ProjectSettings>) => void;
  setSyncEnabled: (syncEnabled: boolean) => void;
}

/** Shows each change at once and saves it. After a failure, the saved values show again. */
export function useProjectSettings(project: ProjectSummary): ProjectSettingsForm {
  const { projectRepository } = useAppRuntime().storage;
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [optimisticValues, setOptimisticValues] = useState<Partial<ProjectSummary>>({});
  const [gridRefusal, setGridRefusal] = useState<string | null>(null);

  function showChanges(changes: Partial<ProjectSummary>): void {
    setOptimisticValues({ ...optimisticValues, ...changes });
    setGridRefusal(null);
  }

  function revertChanges(error: unknown): void {
    setOptimisticValues({});
    playWarningHaptic();
    if (error instanceof EditRefusedError) {
      setGridRefusal(error.message);
      AccessibilityInfo.announceForAccessibility(error.message);
    } else {
      showNotice('This setting couldn’t be saved. Free some storage and try again.', 'warning');
    }
  }

  return {
    values: { ...project, ...optimisticValues },
    gridRefusal,

    changeSettings(changes) {
      showChanges(changes);
      projectRepository
        .editProject(project.id, (content) => changeProjectSettings(content, changes))
        .catch(revertChanges);
    },

    setSyncEnabled(syncEnabled) {
      showChanges({ syncEnabled });
      projectRepository.setSyncEnabled(project.id, syncEnabled).catch(revertChanges);
    },
  };
}
