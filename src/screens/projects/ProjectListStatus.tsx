import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { LoadingState } from '@/src/components/LoadingState';
import type { Resource } from '@/src/hooks/useResource';
import { ErrorDetails } from '@/src/screens/errors/ErrorDetails';

import type { ProjectLists } from './useProjectLists';

/** The loading or error state of `lists`. It renders nothing once they are ready. */
export function ProjectListStatus({
  lists,
}: {
  lists: Resource<ProjectLists>;
}): ReactElement | null {
  if (lists.status === 'ready') return null;
  if (lists.status === 'loading') return <LoadingState label="Loading your shows…" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Your shows couldn’t be listed"
      message="Nothing has been deleted. Try again, or restart Cuelight."
    >
      <Button label="Try again" variant="filled" size="large" onPress={lists.retry} />
      <ErrorDetails error={lists.error} />
    </EmptyState>
  );
}
