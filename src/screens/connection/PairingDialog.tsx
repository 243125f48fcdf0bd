import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatPairingCode } from '@/protocol/randomValues';
import { Dialog } from '@/src/components/overlays/Dialog';
import { Text } from '@/src/components/Text';
import { selectLink } from '@/src/connection/connectionStore';
import { useConnectionStore } from '@/src/runtime/appContext';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

/** Shows the pairing code for as long as the bridge waits for Allow. */
export function PairingDialog(): ReactElement | null {
  const { colors } = useTheme();
  const { target, pairingCode } = useConnectionStore(selectLink);
  const disconnectEndpoint = useConnectionStore((state) => state.disconnectEndpoint);
  if (!target || pairingCode === null) return null;

  return (
    <Dialog
      title={`Press Allow on ${target.name}`}
      message="Check that the Cuelight Bridge window shows the same code."
      onClose={disconnectEndpoint}
      actions={[{ label: 'Cancel', onPress: disconnectEndpoint }]}
    >
      <Text
        variant="largeTitle"
        isTabular
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.code}
      >
        {formatPairingCode(pairingCode)}
      </Text>
      <View style={styles.progress}>
        <ActivityIndicator aria-label="Waiting" color={colors.textMuted} />
        <Text variant="subhead" color="textMuted">
          Waiting…
        </Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: 8, letterSpacing: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
