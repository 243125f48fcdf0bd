import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { navigateBack } from '@/src/components/BackButton';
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

/** Shows what a valid file holds, and adds it only when the user asks. */
export function ImportPreview({ content }: { content: ProjectContent }): ReactElement {
  const { project, cues, controls } = content;
  const { projectRepository } = useAppRuntime().storage;
  const showNotice = useNoticeStore((state) => state.showNotice);
  const { isShort } = useWindowLayout();
  const taskRunner = useTaskRunner();
  const navigation = useNavigation();
  const isProjectOpen = navigation.getState()?.routes.some(({ name }) => name === 'project/[id]');

  function importProject(onImported: () => void): void {
    taskRunner.runTask('Couldn’t import the file', async (showProgress) => {
      await projectRepository.insertProject(content, {
        onProgress: (fraction) => showProgress('Importing…', fraction),
      });
      showNotice(`Imported “${project.name}”`);
      // If the user has gone back in the meantime, navigating again would close their show.
      if (navigation.isFocused()) onImported();
    });
  }

  function openImportedProject(): void {
    // Dismissing closes the open project, so that only one is ever open.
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
      {isProjectOpen ? (
        <View style={styles.group}>
          <Button
            label="Import for later"
            variant="filled"
            size="large"
            onPress={() => importProject(navigateBack)}
          />
          <Button
            label="Import and open"
            variant="plain"
            onPress={() => importProject(openImportedProject)}
          />
          <Text variant="caption" color="textMuted" isCentered>
            Opening it closes your current show.
          </Text>
        </View>
      ) : (
        <Button
          label="Import and open"
          variant="filled"
          size="large"
          onPress={() => importProject(openImportedProject)}
        />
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
