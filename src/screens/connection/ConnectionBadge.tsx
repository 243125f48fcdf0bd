import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonSurface } from '@/src/components/ButtonSurface';
import { Text } from '@/src/components/Text';
import { Touchable, type TouchableProps } from '@/src/components/Touchable';
import { type BadgeLabel, getBadgeLabel } from '@/src/connection/describeLink';
import { useConnectionStore } from '@/src/runtime/appContext';
import type { ColorName } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

const DOT_COLORS: Record<BadgeLabel, ColorName> = {
  Connected: 'success',
  'No output': 'warning',
  Searching: 'warning',
  Disconnected: 'textMuted',
};

function openConnectionScreen(): void {
  router.navigate('/connection');
}

/** The state of the link in one word. In a row that is too narrow, its text shrinks. */
export function ConnectionBadge({
  onPress = openConnectionScreen,
  isMultiTouch,
}: Partial<Pick<TouchableProps, 'onPress' | 'isMultiTouch'>>): ReactElement {
  const { colors } = useTheme();
  const label = useConnectionStore(getBadgeLabel);
  const dotColor = DOT_COLORS[label];

  return (
    <Touchable
      aria-label={`Connection: ${label}`}
      aria-live="polite"
      onPress={onPress}
      isMultiTouch={isMultiTouch}
      style={styles.shrinkable}
    >
      <ButtonSurface variant="glass" style={styles.surface}>
        <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        <Text
          variant="button"
          color={dotColor === 'warning' ? 'warning' : 'textPrimary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.shrinkable}
        >
          {label}
        </Text>
      </ButtonSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  surface: { paddingHorizontal: 12, gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
