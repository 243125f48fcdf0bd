import type { ReactElement } from 'react';

import { BackButton } from '@/src/components/BackButton';
import { EmptyState } from '@/src/components/EmptyState';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LargeTitle } from '@/src/components/LargeTitle';
import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { RECENTLY_DELETED_DAY_COUNT } from '@/src/storage/types';

import { DeletedProjects } from './DeletedProjects';
import { ProjectListStatus } from './ProjectListStatus';
import { useProjectLists } from './useProjectLists';

const RETENTION_TEXT = `Deleted shows stay here for ${RECENTLY_DELETED_DAY_COUNT} days.`;

export function RecentlyDeletedScreen(): ReactElement {
  const lists = useProjectLists();
  const projects = lists.status === 'ready' ? lists.value.deletedProjects : [];
  const { isShort } = useWindowLayout();
  const titles = {
    title: 'Recently deleted',
    subtitle: projects.length > 0 ? RETENTION_TEXT : undefined,
  };

  return (
    <Screen>
      <Pane>
        <HeaderBar left={<BackButton />} {...(isShort && titles)} />
        {!isShort && <LargeTitle {...titles} />}
        <ProjectListStatus lists={lists} />
        {projects.length > 0 && <DeletedProjects projects={projects} />}
        {lists.status === 'ready' && projects.length === 0 && (
          <EmptyState icon="trash-can-outline" title="No deleted shows" message={RETENTION_TEXT} />
        )}
      </Pane>
    </Screen>
  );
}
