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
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { useFadeInStyle } from '@/src/hooks/useFadeInStyle';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { BackgroundContext, useTheme } from '@/src/theme/useTheme';

import { AboveKeyboard } from '../AboveKeyboard';

/** On Android, Gesture Handler passes touches through a view that has no background. */
const INVISIBLE_SCRIM = 'rgba(0, 0, 0, 0.01)';

/** The open overlays by id, lowest first. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<((update: (layers: Layers) => Layers) => void) | null>(null);

/** Draws the open overlays above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <View style={styles.fill}>
        <View aria-hidden={layers.size > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <View
            key={id}
            aria-hidden={index < layers.size - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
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
        <AboveKeyboard>{children}</AboveKeyboard>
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
  const fadeInStyle = useFadeInStyle();
  const backgroundColor = isDimmed ? colors.scrim : INVISIBLE_SCRIM;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, fadeInStyle]}>
      <Pressable role="button" aria-label="Dismiss" onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
