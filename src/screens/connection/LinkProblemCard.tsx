import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { StateMessage } from '@/src/components/EmptyState';
import type { IconName } from '@/src/components/Icon';
import { ListSection } from '@/src/components/ListSection';
import { selectLink } from '@/src/connection/connectionStore';
import { describeFailure } from '@/src/connection/describeLink';
import type { LinkFailure } from '@/src/connection/MidiTransport';
import { useConnectionStore } from '@/src/runtime/appContext';

interface FailureAdvice {
  icon: IconName;
  message: string;
  needsPairing?: boolean;
}

const NETWORK_ADVICE: FailureAdvice = {
  icon: 'lan-disconnect',
  message:
    'Check that Cuelight Bridge is open at this address, and that both devices are on the same network.',
};

const USB_ADVICE: FailureAdvice = {
  icon: 'usb',
  message: 'Check the cable, and close other apps that use this MIDI device.',
};

const BRIDGE_ADVICE: Record<LinkFailure, FailureAdvice> = {
  unreachable: NETWORK_ADVICE,
  lost: NETWORK_ADVICE,
  notPaired: {
    icon: 'link-variant-off',
    message:
      'The computer doesn’t recognise this device. Pair again, then press Allow on the computer.',
    needsPairing: true,
  },
  pairingDenied: {
    icon: 'cancel',
    message:
      'The request was denied or ran out of time. Pair again, then press Allow within a minute.',
    needsPairing: true,
  },
  pairingNotSaved: {
    icon: 'key-alert-outline',
    message: 'Check that this device has free storage, then pair again.',
    needsPairing: true,
  },
  appOutdated: {
    icon: 'update',
    message: 'The computer has a newer Cuelight Bridge. Update Cuelight on this device.',
  },
  bridgeOutdated: {
    icon: 'update',
    message: 'This app is newer than the bridge. Update Cuelight Bridge on the computer.',
  },
};

/** Explains a problem that only the user can solve. Renders nothing while the app is retrying. */
export function LinkProblemCard(): ReactElement | null {
  const { status, target, failure, output } = useConnectionStore(selectLink);
  const connectEndpoint = useConnectionStore((state) => state.connectEndpoint);
  const disconnectEndpoint = useConnectionStore((state) => state.disconnectEndpoint);
  if (!target) return null;

  if (output && !output.isAvailable) {
    return (
      <ListSection>
        <StateMessage
          icon="midi-port"
          title={`${target.name} has no MIDI output`}
          message="Nothing is being sent. Choose an output in the Cuelight Bridge window, or plug its MIDI device back in."
        />
      </ListSection>
    );
  }

  if (!failure || status === 'reconnecting') return null;
  const { icon, message, needsPairing } =
    target.kind === 'usb' ? USB_ADVICE : BRIDGE_ADVICE[failure];
  return (
    <ListSection>
      <StateMessage icon={icon} title={describeFailure(failure, target.name)} message={message}>
        <Button
          label={needsPairing ? 'Pair again' : 'Try again'}
          variant="filled"
          size="large"
          onPress={() => connectEndpoint(target, needsPairing ? 'always' : 'ifUnpaired')}
        />
        <Button label="Dismiss" variant="plain" onPress={disconnectEndpoint} />
      </StateMessage>
    </ListSection>
  );
}
