import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '@/src/components/overlays/Dialog';
import { Text } from '@/src/components/Text';
import { TextField } from '@/src/components/TextField';
import { parseBridgeAddress } from '@/src/connection/wifi/bridgeAddress';
import { useConnectionStore } from '@/src/runtime/appContext';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

interface AddressDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

/** It stays mounted while closed and keeps its text, so a typo can be corrected. */
export function AddressDialog({ isOpen, onClose }: AddressDialogProps): ReactElement | null {
  const { colors } = useTheme();
  const connectEndpoint = useConnectionStore((state) => state.connectEndpoint);
  const [addressText, setAddressText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  if (!isOpen) return null;

  function closeDialog(): void {
    onClose();
    setRejectedText(null);
  }

  function submitAddress(): void {
    const endpoint = parseBridgeAddress(addressText);
    if (!endpoint) return setRejectedText(addressText);
    closeDialog();
    connectEndpoint(endpoint, 'ifUnpaired');
  }

  return (
    <Dialog
      title="Enter an address"
      message="Type the address shown in the Cuelight Bridge window."
      onClose={closeDialog}
      actions={[
        { label: 'Cancel', onPress: closeDialog },
        { label: 'Connect', kind: 'primary', onPress: submitAddress },
      ]}
    >
      <TextField
        label="Address"
        placeholder="192.168.1.20"
        value={addressText}
        onChangeText={setAddressText}
        onSubmitEditing={submitAddress}
        submitBehavior="submit"
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url'}
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        style={[styles.field, { backgroundColor: colors.surface }]}
      />
      {rejectedText === addressText && (
        <Text role="alert" variant="caption" color="danger">
          Enter an address such as 192.168.1.20 or 192.168.1.20:21950.
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 8, paddingHorizontal: 12, borderRadius: RADII.section },
});
