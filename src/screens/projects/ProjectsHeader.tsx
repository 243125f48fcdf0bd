import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/Button';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LargeTitle } from '@/src/components/LargeTitle';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { ConnectionBadge } from '@/src/screens/connection/ConnectionBadge';
import { formatCount } from '@/src/utils/text';

interface ProjectsHeaderProps {
  projectCount: number;
  onNavigate: (href: Href) => void;
  onImport: () => void;
  onCreate: () => void;
}

export function ProjectsHeader({
  projectCount,
  onNavigate,
  onImport,
  onCreate,
}: ProjectsHeaderProps): ReactElement {
  const { isShort } = useWindowLayout();
  const titles = {
    title: 'Shows',
    subtitle: projectCount > 0 ? formatCount(projectCount, 'project') : undefined,
  };

  return (
    <>
      <HeaderBar
        {...(isShort && titles)}
        left={
          <>
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => onNavigate('/settings')}
            />
            <ConnectionBadge onPress={() => onNavigate('/connection')} />
          </>
        }
        right={
          <>
            <IconButton icon="tray-arrow-down" label="Import a project" onPress={onImport} />
            <IconButton icon="plus" label="Add a project" variant="filled" onPress={onCreate} />
          </>
        }
      />
      {!isShort && <LargeTitle {...titles} />}
    </>
  );
}
