import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonSurface } from '@/src/components/ButtonSurface';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';
import { playSelectionHaptic } from '@/src/services/haptics';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';

import type { PerformLayout } from '../performLayout';
import { useAdjacentCues } from '../useAdjacentCues';
import { useOpenCueLibrary } from '../useOpenCueLibrary';

const BUTTON_HEIGHT = 56;

interface StepButtonProps {
  isShort: boolean;
}

/** Previous and Next. In GO mode Next reads GO and names the standby cue. */
export function CueStepButtons({ layout }: { layout: PerformLayout }): ReactElement {
  const isLocked = usePerformStore((state) => state.isLocked);
  // Without controls, the empty grid asks for the first cue.
  const hasOnlyControls = useProjectStore(
    ({ content }) => content.cues.length === 0 && content.controls.length > 0,
  );
  const isShort = layout === 'short';

  return (
    <View style={[styles.buttons, styles[layout]]}>
      {hasOnlyControls && !isLocked ? (
        <AddCueButton isShort={isShort} />
      ) : (
        <>
          <PreviousButton isShort={isShort} />
          <NextButton isShort={isShort} />
        </>
      )}
    </View>
  );
}

function PreviousButton({ isShort }: StepButtonProps): ReactElement {
  const { previousCue } = useAdjacentCues();
  const selectPreviousCue = usePerformStore((state) => state.selectPreviousCue);

  function handlePress(): void {
    selectPreviousCue('touch');
    playSelectionHaptic();
  }

  return (
    <Touchable aria-label="Previous cue" isMultiTouch disabled={!previousCue} onPress={handlePress}>
      <ButtonSurface variant="glass" style={!isShort && [styles.tall, styles.previous]}>
        <Icon name="skip-previous" size={30} />
      </ButtonSurface>
    </Touchable>
  );
}

function NextButton({ isShort }: StepButtonProps): ReactElement {
  const { nextCue, isGoMode } = useAdjacentCues();
  const hasCues = useProjectStore((state) => state.content.cues.length > 0);
  const selectNextCue = usePerformStore((state) => state.selectNextCue);
  const title = nextCue?.title ?? (hasCues ? 'End of setlist' : 'No cues');
  const color = nextCue ? 'onTintFill' : 'textPrimary';
  const textProps = { color, numberOfLines: 1, allowFontScaling: false } as const;

  function handlePress(): void {
    selectNextCue('touch');
    playSelectionHaptic();
  }

  return (
    <Touchable
      aria-label={`${isGoMode ? 'GO' : 'Next cue'}: ${title}`}
      isMultiTouch
      disabled={!nextCue}
      onPress={handlePress}
      style={styles.fill}
    >
      <ButtonSurface
        variant={nextCue ? 'filled' : 'glass'}
        style={isShort ? styles.shortNext : [styles.tall, styles.next]}
      >
        <View style={styles.fill}>
          {nextCue && (
            <Text variant="caption" weight="medium" isTabular style={styles.caption} {...textProps}>
              {isGoMode ? 'Standby' : 'Next'} · {nextCue.position + 1}
            </Text>
          )}
          <Text variant={isShort ? 'subhead' : 'row'} weight="semibold" {...textProps}>
            {title}
          </Text>
        </View>
        {nextCue && isGoMode && (
          <Text variant={isShort ? 'headline' : 'smallTitle'} weight="bold" {...textProps}>
            GO
          </Text>
        )}
        {nextCue && !isGoMode && <Icon name="skip-next" size={30} color={color} />}
      </ButtonSurface>
    </Touchable>
  );
}

function AddCueButton({ isShort }: StepButtonProps): ReactElement {
  const openCueLibrary = useOpenCueLibrary();
  return (
    <Touchable aria-label="Add a cue" onPress={() => openCueLibrary('new')} style={styles.fill}>
      <ButtonSurface variant="glass" style={!isShort && styles.tall}>
        <Icon name="playlist-plus" />
        <Text variant="headline" color="tint" allowFontScaling={false}>
          Add a cue
        </Text>
      </ButtonSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  wide: { width: 320, flexShrink: 1 },
  narrow: { marginTop: 2 },
  short: { width: '28%', gap: 6 },
  fill: { flex: 1 },
  tall: { height: BUTTON_HEIGHT, borderRadius: BUTTON_HEIGHT / 2 },
  previous: { width: 68 },
  next: { paddingLeft: 24, paddingRight: 18 },
  shortNext: { height: MIN_TOUCH_SIZE, paddingLeft: 16, paddingRight: 10, gap: 2 },
  caption: { lineHeight: 15 },
});
