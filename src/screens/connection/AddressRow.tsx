import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { Dialog } from '@/src/components/overlays/Dialog';
import { Text } from '@/src/components/Text';
import { TextField } from '@/src/components/TextField';
import { parseBridgeAddress } from '@/src/connection/wifi/bridgeAddress';
import { useConnectionStore } from '@/src/runtime/appContext';
import { RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

/** "Enter an address" and its dialog. The text outlives the dialog, so a typo can be corrected. */
export function AddressRow(): ReactElement {
  const { colors } = useTheme();
  const connectEndpoint = useConnectionStore((state) => state.connectEndpoint);
  const [isOpen, setIsOpen] = useState(false);
  const [addressText, setAddressText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function closeDialog(): void {
    setIsOpen(false);
    setRejectedText(null);
  }

  function submitAddress(): void {
    const endpoint = parseBridgeAddress(addressText);
    if (!endpoint) return setRejectedText(addressText);
    closeDialog();
    connectEndpoint(endpoint, 'ifUnpaired');
  }

  return (
    <>
      <ListRow
        icon="plus-circle"
        title="Enter an address"
        titleColor="tint"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 8, paddingHorizontal: 12, borderRadius: RADII.section },
});
