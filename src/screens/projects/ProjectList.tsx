import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MenuItem } from '@/src/components/overlays/MenuButton';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import type { ProjectSummary } from '@/src/storage/types';

import { ProjectItem } from './ProjectItem';

const MIN_COLUMN_WIDTH = 250;

interface ProjectListProps<Summary> {
  projects: readonly Summary[];
  getDateText: (project: Summary) => string;
  getMenuItems: (project: Summary) => MenuItem[];
  onPress: (project: Summary) => void;
}

/** Rows on a phone, and a grid of cards on a tablet. */
export function ProjectList<Summary extends ProjectSummary>({
  projects,
  getDateText,
  getMenuItems,
  onPress,
}: ProjectListProps<Summary>): ReactElement {
  const { width } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const columnCount = isShort ? 1 : Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const isGrid = columnCount > 1;

  return (
    <FlashList
      key={columnCount}
      data={projects}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      // A project that moves to the top must come into view, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isGrid ? styles.grid : undefined}
      renderItem={({ item: project }) => (
        <ProjectItem
          project={project}
          dateText={getDateText(project)}
          menuItems={getMenuItems(project)}
          isCard={isGrid}
          onPress={() => onPress(project)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10 },
});
