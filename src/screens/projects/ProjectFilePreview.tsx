import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNavigateBack } from '@/src/components/BackButton';
import { Button } from '@/src/components/Button';
import { Text } from '@/src/components/Text';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import type { ProjectContent } from '@/src/project/types';
import { getVisibleControls } from '@/src/project/visibleControls';
import { useAppRuntime, useNoticeStore } from '@/src/runtime/appContext';
import { formatCount } from '@/src/utils/text';

import { GridThumbnail } from './GridThumbnail';
import { TaskDialogs } from './TaskDialogs';
import { useTaskRunner } from './useTaskRunner';

/** Shows what a valid file holds, and adds it when the user asks. It never closes an open show. */
export function ProjectFilePreview({ content }: { content: ProjectContent }): ReactElement {
  const { project, cues, controls } = content;
  const { projectRepository } = useAppRuntime().storage;
  const showNotice = useNoticeStore((state) => state.showNotice);
  const { isShort } = useWindowLayout();
  const taskRunner = useTaskRunner();
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const isProjectOpen = navigation.getState()?.routes.some(({ name }) => name === 'project/[id]');

  function importProject(): void {
    taskRunner.runTask('Couldn’t import the file', async (showProgress) => {
      await projectRepository.insertProject(content, {
        onProgress: (fraction) => showProgress('Importing…', fraction),
      });
      showNotice(`Imported “${project.name}”`);
      // The user can swipe back while the import runs.
      if (!navigation.isFocused()) return;
      if (isProjectOpen) navigateBack();
      else openImportedProject();
    });
  }

  function openImportedProject(): void {
    // Back from the project must lead to Shows, whichever screen the file arrived over.
    router.dismissTo('/');
    router.push({ pathname: '/project/[id]', params: { id: project.id } });
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <GridThumbnail
        grid={project}
        controls={getVisibleControls(content, cues[0]?.id ?? null)}
        isLarge={!isShort}
      />
      <View style={styles.group}>
        <Text role="heading" variant="smallTitle" isCentered>
          {project.name}
        </Text>
        <Text variant="subhead" color="textMuted" isCentered>
          {formatCount(cues.length, 'cue')} · {formatCount(controls.length, 'control')}
        </Text>
      </View>
      <Button
        label={isProjectOpen ? 'Import for later' : 'Import and open'}
        variant="filled"
        size="large"
        onPress={importProject}
      />
      {isProjectOpen && (
        <Text variant="caption" color="textMuted" isCentered>
          It is added to Shows. Your current show stays open.
        </Text>
      )}
      <TaskDialogs taskRunner={taskRunner} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    padding: 20,
    gap: 20,
  },
  group: { alignItems: 'center', gap: 4 },
});
