import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonSurface } from '@/src/components/ButtonSurface';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { StepSource } from '@/src/perform/types';
import { usePerformStore } from '@/src/runtime/projectContext';
import { playSelectionHaptic } from '@/src/services/haptics';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';

import type { PerformLayout } from '../performLayout';
import { useAdjacentCues } from '../useAdjacentCues';

const BUTTON_HEIGHT = 56;

/** Previous and Next. In GO mode Next reads GO and names the standby cue. */
export function CueStepButtons({ layout }: { layout: PerformLayout }): ReactElement {
  const { previousCue, nextCue, isGoMode } = useAdjacentCues();
  const selectNextCue = usePerformStore((state) => state.selectNextCue);
  const selectPreviousCue = usePerformStore((state) => state.selectPreviousCue);

  const isShort = layout === 'short';
  const height = isShort ? MIN_TOUCH_SIZE : BUTTON_HEIGHT;
  const shape = { height, borderRadius: height / 2 };
  const nextTitle = nextCue?.title ?? 'End of setlist';
  const nextColor = nextCue ? 'onTintFill' : 'textPrimary';

  function stepToCue(selectCue: (source: StepSource) => void): void {
    selectCue('touch');
    playSelectionHaptic();
  }

  return (
    <View style={[styles.buttons, styles[layout]]}>
      <Touchable
        aria-label="Previous cue"
        isMultiTouch
        disabled={!previousCue}
        onPress={() => stepToCue(selectPreviousCue)}
      >
        <ButtonSurface variant="glass" style={[shape, !isShort && styles.previous]}>
          <Icon name="skip-previous" size={30} />
        </ButtonSurface>
      </Touchable>
      <Touchable
        aria-label={`${isGoMode ? 'GO' : 'Next cue'}: ${nextTitle}`}
        isMultiTouch
        disabled={!nextCue}
        onPress={() => stepToCue(selectNextCue)}
        style={styles.fill}
      >
        <ButtonSurface
          variant={nextCue ? 'filled' : 'glass'}
          style={[shape, isShort ? styles.shortNext : styles.next]}
        >
          <View style={styles.fill}>
            {nextCue && (
              <Text
                variant="caption"
                weight="medium"
                color={nextColor}
                isTabular
                allowFontScaling={false}
                style={styles.caption}
              >
                {isGoMode ? 'Standby' : 'Next'} · {nextCue.position + 1}
              </Text>
            )}
            <Text
              variant={isShort ? 'button' : 'row'}
              weight="semibold"
              color={nextColor}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {nextTitle}
            </Text>
          </View>
          {isGoMode ? (
            <Text variant="smallTitle" color={nextColor} allowFontScaling={false}>
              GO
            </Text>
          ) : (
            <Icon name="skip-next" size={30} color={nextColor} />
          )}
        </ButtonSurface>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  wide: { width: 320, flexShrink: 1 },
  narrow: { marginTop: 2 },
  short: { width: '28%', gap: 6 },
  fill: { flex: 1 },
  previous: { width: 68 },
  next: { paddingLeft: 24, paddingRight: 18 },
  shortNext: { paddingLeft: 18, paddingRight: 10, gap: 2 },
  caption: { lineHeight: 15 },
});
