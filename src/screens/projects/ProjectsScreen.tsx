import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { formatCount } from '@/src/utils/text';

import { ActiveProjects } from './ActiveProjects';
import { ProjectListStatus } from './ProjectListStatus';
import { ProjectNameDialog } from './ProjectNameDialog';
import { ProjectsHeader } from './ProjectsHeader';
import { TaskDialogs } from './TaskDialogs';
import { useNavigateOnce } from './useNavigateOnce';
import { useProjectActions } from './useProjectActions';
import { useProjectLists } from './useProjectLists';
import { useTaskRunner } from './useTaskRunner';

export function ProjectsScreen(): ReactElement {
  const navigateOnce = useNavigateOnce();
  const openProject = (id: string): void =>
    navigateOnce({ pathname: '/project/[id]', params: { id } });
  const taskRunner = useTaskRunner();
  const actions = useProjectActions(taskRunner, openProject);
  const [isCreating, setIsCreating] = useState(false);
  const lists = useProjectLists();
  const projects = lists.status === 'ready' ? lists.value.projects : [];
  const deletedCount = lists.status === 'ready' ? lists.value.deletedProjects.length : 0;

  return (
    <Screen>
      <Pane>
        <ProjectsHeader
          projectCount={projects.length}
          onNavigate={navigateOnce}
          onImport={actions.importProject}
          onCreate={() => setIsCreating(true)}
        />
        <ProjectListStatus lists={lists} />
        {projects.length > 0 && (
          <ActiveProjects projects={projects} actions={actions} onOpen={openProject} />
        )}
        {lists.status === 'ready' && projects.length === 0 && (
          <EmptyState
            icon="playlist-music-outline"
            title="No shows yet"
            message="A project holds the setlist and the controls for one show."
          >
            <Button
              label="New project"
              variant="filled"
              size="large"
              onPress={() => setIsCreating(true)}
            />
            <Button label="Try a sample show" variant="plain" onPress={actions.createSample} />
          </EmptyState>
        )}
        {deletedCount > 0 && (
          <ListSection style={styles.deletedSection}>
            <ListRow
              icon="trash-can-outline"
              title="Recently deleted"
              aria-label={`Recently deleted, ${formatCount(deletedCount, 'project')}`}
              value={String(deletedCount)}
              hasChevron
              onPress={() => navigateOnce('/recently-deleted')}
            />
          </ListSection>
        )}
      </Pane>
      {isCreating && (
        <ProjectNameDialog
          title="New project"
          submitLabel="Create"
          initialName=""
          onSubmit={(name) => actions.createProject(name, () => setIsCreating(false))}
          onCancel={() => setIsCreating(false)}
        />
      )}
      <TaskDialogs taskRunner={taskRunner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deletedSection: { maxWidth: 440, paddingHorizontal: 16, paddingVertical: 6 },
});
