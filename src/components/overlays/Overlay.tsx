// Sheets, dialogs and menus are plain views above the screen, not native modals: gestures work
// inside them on Android, and one can open above or straight after another on iOS.
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { useDelayedValue } from '@/src/hooks/useDelayedValue';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { TRANSITION_MS } from '@/src/theme/tokens';
import { BackgroundContext, useTheme } from '@/src/theme/useTheme';

import { AboveKeyboard } from '../AboveKeyboard';
import { DOUBLE_TAP_INTERVAL_MS, TouchBlocker } from '../TouchBlocker';

const FADE_IN = FadeIn.duration(TRANSITION_MS);
const FADE_OUT = FadeOut.duration(TRANSITION_MS);

/** The open overlays by id, lowest first. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<((update: (layers: Layers) => Layers) => void) | null>(null);

/** Draws the open overlays above `children`. Touches and screen readers reach only the top one. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  const hasLayers = layers.size > 0;
  const topLayerId = [...layers.keys()].at(-1);
  // The second tap of a double tap must not reach what the first one revealed, such as a cue in a
  // sheet that opens or a live control under one that closes.
  const isChangingLayer = useDelayedValue(topLayerId, DOUBLE_TAP_INTERVAL_MS) !== topLayerId;

  return (
    <SetLayersContext value={setLayers}>
      <View style={styles.fill}>
        <View aria-hidden={hasLayers} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {hasLayers && <TouchBlocker />}
        <View aria-hidden={!hasLayers} collapsable={false} style={styles.layerArea}>
          {/* Always mounted, because it misses a keyboard that appeared before it did. */}
          <AboveKeyboard>
            <View collapsable={false} style={styles.layerStack}>
              {[...layers].map(([id, content]) => (
                <View
                  key={id}
                  aria-hidden={id !== topLayerId}
                  collapsable={false}
                  style={StyleSheet.absoluteFill}
                >
                  {content}
                </View>
              ))}
            </View>
          </AboveKeyboard>
        </View>
        {isChangingLayer && <TouchBlocker />}
      </View>
    </SetLayersContext>
  );
}

interface OverlayProps {
  /** Called for a tap outside the content and for Android's back button. */
  onClose: () => void;
  isDimmed?: boolean;
  /** Rendered by the `OverlayHost`, so it sees only the contexts above the `Screen`. */
  children: ReactNode;
}

/** Shows `children` above the screen for as long as it is mounted. */
export function Overlay({ onClose, isDimmed = true, children }: OverlayProps): null {
  const id = useId();
  const setLayers = useRequiredContext(SetLayersContext, 'SetLayersContext');
  useAndroidBackButton(onClose);

  useLayoutEffect(() => {
    const content = (
      <BackgroundContext value="surface">
        <Scrim isDimmed={isDimmed} onPress={onClose} />
        {children}
      </BackgroundContext>
    );
    setLayers((layers) => new Map(layers).set(id, content));
  }, [id, setLayers, children, onClose, isDimmed]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [id, setLayers]);

  return null;
}

function Scrim({ isDimmed, onPress }: { isDimmed: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  // The layer ends at the keyboard, and the scrim continues behind it.
  const frame = [StyleSheet.absoluteFill, { minHeight: useWindowDimensions().height }];
  return (
    <>
      {isDimmed && (
        <Animated.View
          entering={FADE_IN}
          exiting={FADE_OUT}
          style={[frame, { backgroundColor: colors.scrim }]}
        />
      )}
      <Pressable role="button" aria-label="Dismiss" onPress={onPress} style={frame} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layerArea: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  layerStack: { flex: 1, pointerEvents: 'box-none' },
});
