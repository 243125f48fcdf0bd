import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton, type MenuItem } from '@/src/components/overlays/MenuButton';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { ProjectSummary } from '@/src/storage/types';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';
import { formatCount } from '@/src/utils/text';

import { GridThumbnail, THUMBNAIL_ASPECT_RATIO } from './GridThumbnail';

interface ProjectItemProps {
  project: ProjectSummary;
  /** Follows the cue count, as in "14 cues · today". */
  dateText: string;
  menuItems: readonly MenuItem[];
  /** A card has its thumbnail above the name; a row has it at the leading edge. */
  isCard: boolean;
  onPress: () => void;
}

export function ProjectItem({
  project,
  dateText,
  menuItems,
  isCard,
  onPress,
}: ProjectItemProps): ReactElement {
  const { colors } = useTheme();
  const styles = isCard ? cardStyles : rowStyles;
  const cueCountText = formatCount(project.cueCount, 'cue');

  return (
    <View style={[styles.item, { borderColor: colors.border }]}>
      <Touchable
        aria-label={`${project.name}, ${cueCountText}, ${dateText}`}
        onPress={onPress}
        style={styles.touchTarget}
      >
        <GridThumbnail grid={project} controls={project.thumbnailControls} isLarge={isCard} />
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="subhead" color="textMuted">
            {cueCountText} · {dateText}
          </Text>
        </View>
      </Touchable>
      {/* The key closes an open menu if the list recycles this item for another project. */}
      <View key={project.id} style={styles.menu}>
        {isCard && <View style={cardStyles.thumbnailSpacer} />}
        <MenuButton
          label={`Actions for ${project.name}`}
          variant="plain"
          color="textMuted"
          items={menuItems}
        />
      </View>
    </View>
  );
}

const rowStyles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  touchTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingVertical: 14,
    gap: 16,
  },
  texts: { flex: 1, gap: 2 },
  menu: { marginRight: 8 },
});

const cardStyles = StyleSheet.create({
  item: { marginHorizontal: 10, marginTop: 8, marginBottom: 20 },
  touchTarget: { gap: 10 },
  texts: { paddingLeft: 4, paddingRight: MIN_TOUCH_SIZE, gap: 2 },
  menu: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  thumbnailSpacer: { width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO, pointerEvents: 'none' },
});
