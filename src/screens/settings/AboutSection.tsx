import Constants from 'expo-constants';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TaskDialogs } from '@/src/screens/projects/TaskDialogs';
import { useProjectActions } from '@/src/screens/projects/useProjectActions';
import { useTaskRunner } from '@/src/screens/projects/useTaskRunner';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const taskRunner = useTaskRunner();
  const { createSample } = useProjectActions(taskRunner, (id) => {
    if (navigation.isFocused()) router.replace({ pathname: '/project/[id]', params: { id } });
  });

  return (
    <>
      <ListSection title="About" footer="Cuelight has no accounts and collects no data.">
        <ListRow title="Version" value={Constants.expoConfig?.version} />
        <ListRow title="Try a sample show" titleColor="tint" onPress={createSample} />
      </ListSection>
      <TaskDialogs taskRunner={taskRunner} />
    </>
  );
}
