import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Resource } from '@/src/hooks/useResource';
import { useAppRuntime } from '@/src/runtime/appContext';
import type { DeletedProjectSummary, ProjectSummary } from '@/src/storage/types';

export interface ProjectLists {
  projects: ProjectSummary[];
  deletedProjects: DeletedProjectSummary[];
}

/** Keeps both lists current while the screen is focused. It runs no query behind an open show. */
export function useProjectLists(): Resource<ProjectLists> {
  const { projectRepository } = useAppRuntime().storage;
  const isFocused = useIsFocused();
  const [lists, setLists] = useState<Resource<ProjectLists>>({ status: 'loading' });

  useEffect(() => {
    if (!isFocused) return;

    function loadLists(): void {
      Promise.all([projectRepository.listProjects(), projectRepository.listDeletedProjects()]).then(
        ([projects, deletedProjects]) =>
          setLists({ status: 'ready', value: { projects, deletedProjects } }),
        (error: unknown) => setLists({ status: 'failed', error, retry: loadLists }),
      );
    }

    loadLists();
    return projectRepository.onChange(loadLists);
  }, [isFocused, projectRepository]);

  return lists;
}
