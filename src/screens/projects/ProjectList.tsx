import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MenuItem } from '@/src/components/overlays/MenuButton';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import type { ProjectSummary } from '@/src/storage/types';

import { ProjectItem } from './ProjectItem';

const MIN_CARD_WIDTH = 250;
const MIN_ROW_WIDTH = 390;

interface ProjectListProps<Summary> {
  projects: readonly Summary[];
  getDateText: (project: Summary) => string;
  getMenuItems: (project: Summary) => MenuItem[];
  onPress: (project: Summary) => void;
}

/** Rows on a phone, side by side in landscape, and a grid of cards on a tablet. */
export function ProjectList<Summary extends ProjectSummary>({
  projects,
  getDateText,
  getMenuItems,
  onPress,
}: ProjectListProps<Summary>): ReactElement {
  const { width } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const minColumnWidth = isShort ? MIN_ROW_WIDTH : MIN_CARD_WIDTH;
  const columnCount = Math.max(1, Math.floor(width / minColumnWidth));
  const showsCards = !isShort && columnCount > 1;

  return (
    <FlashList
      key={columnCount}
      data={projects}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      // A project that moves to the top must come into view, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={showsCards ? styles.cards : undefined}
      renderItem={({ item: project }) => (
        <ProjectItem
          project={project}
          dateText={getDateText(project)}
          menuItems={getMenuItems(project)}
          isCard={showsCards}
          onPress={() => onPress(project)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: 10 },
});
