import { serializeProjectFile } from '@/src/import-export/projectFile';
import { getProjectFileName } from '@/src/import-export/projectFileName';
import { readProjectFile } from '@/src/import-export/readProjectFile';
import { duplicateProjectContent } from '@/src/project/copyProject';
import { createEmptyProject } from '@/src/project/createProject';
import { changeProjectSettings } from '@/src/project/projectSettings';
import {
  createSampleProject,
  getSampleControlStates,
} from '@/src/project/sample/createSampleProject';
import {
  useAppRuntime,
  useNoticeStore,
  useServices,
  useSettingsStore,
} from '@/src/runtime/appContext';

import type { TaskRunner } from './useTaskRunner';

/** A callback runs only after success, so a dialog keeps its text when the action fails. */
export interface ProjectActions {
  createProject: (name: string, onCreated: () => void) => void;
  createSample: () => void;
  importProject: () => void;
  renameProject: (projectId: string, name: string, onRenamed: () => void) => void;
  duplicateProject: (projectId: string, syncEnabled: boolean) => void;
  exportProject: (projectId: string) => void;
  deleteProject: (projectId: string) => void;
}

export function useProjectActions(
  { runTask }: TaskRunner,
  openProject: (projectId: string) => void,
): ProjectActions {
  const { projectRepository } = useAppRuntime().storage;
  const { createUuid, fileExchange } = useServices();
  const defaultChannel = useSettingsStore((state) => state.settings.defaultChannel);
  const showNotice = useNoticeStore((state) => state.showNotice);

  return {
    createProject(name, onCreated) {
      runTask('Couldn’t create the project', async () => {
        const id = createUuid();
        await projectRepository.insertProject(createEmptyProject({ id, name, defaultChannel }));
        onCreated();
        openProject(id);
      });
    },

    createSample() {
      runTask('Couldn’t add the sample show', async (showProgress) => {
        showProgress('Adding the sample show…');
        const content = createSampleProject(createUuid);
        await projectRepository.insertProject(content, {
          controlStates: getSampleControlStates(content),
        });
        openProject(content.project.id);
      });
    },

    importProject() {
      runTask('Couldn’t import the file', async (showProgress) => {
        const file = await fileExchange.pickFile();
        if (!file) return;
        const content = await readProjectFile(file, createUuid, (fraction) =>
          showProgress('Checking the file…', fraction),
        );
        await projectRepository.insertProject(content, {
          onProgress: (fraction) => showProgress('Importing…', fraction),
        });
        showNotice(`Imported “${content.project.name}”`);
      });
    },

    renameProject(projectId, name, onRenamed) {
      runTask('Couldn’t rename the project', async () => {
        await projectRepository.editProject(projectId, (content) =>
          changeProjectSettings(content, { name }),
        );
        onRenamed();
      });
    },

    duplicateProject(projectId, syncEnabled) {
      runTask('Couldn’t duplicate the project', async (showProgress) => {
        const onProgress = (fraction: number): void => showProgress('Duplicating…', fraction);
        onProgress(0);
        const content = await projectRepository.readProject(projectId);
        const copy = duplicateProjectContent(content, createUuid);
        await projectRepository.insertProject(copy, { onProgress });
        // A show that the user keeps off their cloud drive must not reach it as a copy.
        if (!syncEnabled) await projectRepository.setSyncEnabled(copy.project.id, false);
        showNotice(`Added “${copy.project.name}”`);
      });
    },

    exportProject(projectId) {
      runTask('Couldn’t export the project', async (showProgress) => {
        showProgress('Preparing the file…');
        const content = await projectRepository.readProject(projectId);
        // Not awaited: the share sheet can stay open for as long as the user likes.
        fileExchange
          .shareFile(getProjectFileName(content.project.name), serializeProjectFile(content))
          .catch(() =>
            showNotice('The export failed. Free some storage and try again.', 'warning'),
          );
      });
    },

    deleteProject(projectId) {
      runTask('Couldn’t delete the project', () => projectRepository.deleteProject(projectId));
    },
  };
}
