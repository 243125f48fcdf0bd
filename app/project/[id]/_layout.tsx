import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectLayout } from '@/src/screens/root/ProjectLayout';

export { RouteErrorBoundary as ErrorBoundary } from '@/src/screens/root/RouteErrorBoundary';

export const unstable_settings = { anchor: 'index' };

export default function ProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectLayout projectId={id} />;
}
