import { Stack } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { LoadingState } from '@/src/components/LoadingState';
import { Pane } from '@/src/components/Pane';
import { useResource } from '@/src/hooks/useResource';
import { useAppRuntime, useServices } from '@/src/runtime/appContext';
import { ProjectSessionContext } from '@/src/runtime/projectContext';
import { openProjectSession, type ProjectSession } from '@/src/runtime/projectSession';
import { NotFoundScreen } from '@/src/screens/errors/NotFoundScreen';
import { UnexpectedErrorScreen } from '@/src/screens/errors/UnexpectedErrorScreen';

function closeSession(session: ProjectSession | null): void {
  session?.close();
}

/** Keeps project `projectId` open for as long as one of its screens is in the stack. */
export function ProjectLayout({ projectId }: { projectId: string }): ReactElement {
  const runtime = useAppRuntime();
  const { appLifecycle } = useServices();
  const openSession = useCallback(
    () => openProjectSession(projectId, runtime, appLifecycle),
    [projectId, runtime, appLifecycle],
  );
  const session = useResource(openSession, closeSession);

  if (session.status === 'loading') {
    return (
      <Pane background="surface">
        <LoadingState label="Opening the show…" />
      </Pane>
    );
  }
  if (session.status === 'failed') {
    return <UnexpectedErrorScreen error={session.error} onRetry={session.retry} />;
  }
  if (!session.value) return <NotFoundScreen subject="project" />;
  return (
    <ProjectSessionContext value={session.value}>
      <Stack screenOptions={{ headerShown: false, gestureEnabled: false }} />
    </ProjectSessionContext>
  );
}
