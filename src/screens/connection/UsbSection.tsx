import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { FormScrollView } from '@/src/components/FormScrollView';
import type { IconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import { useConnectionStore } from '@/src/runtime/appContext';

import { EndpointRows } from './EndpointRows';
import { StepList } from './StepList';

interface CableGuide {
  icon: IconName;
  title: string;
  steps: readonly string[];
  note: string;
}

const IOS_COMPUTER_GUIDE: CableGuide = {
  icon: 'laptop',
  title: 'To a Mac',
  steps: [
    'Plug this device into the Mac and unlock it.',
    'On the Mac, open Audio MIDI Setup. In Audio Devices, click Enable under this device.',
    'In Cuelight, tap Connect under USB.',
  ],
  note: 'You may need to click Enable again after unplugging. For Windows, use Wi-Fi or a MIDI interface.',
};

const ANDROID_COMPUTER_GUIDE: CableGuide = {
  icon: 'laptop',
  title: 'To a computer',
  steps: [
    'Plug this device into the computer.',
    'Open the USB notification on this device and choose MIDI.',
    'In Cuelight, tap Connect under USB.',
  ],
  note: 'Choose MIDI again each time you plug in. Some tablets don’t offer it.',
};

const INTERFACE_GUIDE: CableGuide = {
  icon: 'midi-port',
  title: 'To a MIDI interface or instrument',
  steps: [
    'Plug it into this device, with a USB adapter if needed.',
    'In Cuelight, tap Connect under USB.',
  ],
  note: 'It must work without a driver. If it isn’t listed, try a powered USB hub.',
};

const COMPUTER_GUIDE = Platform.OS === 'android' ? ANDROID_COMPUTER_GUIDE : IOS_COMPUTER_GUIDE;

const RECONNECT_HINT =
  Platform.OS === 'android'
    ? 'Check the cable. For a computer, choose MIDI again in the USB notification.'
    : 'Check the cable. For a Mac, click Enable again in Audio MIDI Setup.';

export function UsbSection(): ReactElement {
  const status = useConnectionStore((state) => state.transportStates.usb.status);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return (
    <ListSection
      title="USB"
      footer={status === 'reconnecting' && RECONNECT_HINT}
      footerColor="warning"
    >
      <EndpointRows kind="usb" />
      <ListRow
        icon="help-circle-outline"
        title="How to connect by cable"
        hasChevron
        onPress={() => setIsGuideOpen(true)}
      />
      {isGuideOpen && (
        <Sheet title="Connect by cable" onClose={() => setIsGuideOpen(false)}>
          <FormScrollView>
            {[COMPUTER_GUIDE, INTERFACE_GUIDE].map(({ icon, title, steps, note }) => (
              <ListSection key={title} footer={note}>
                <ListRow icon={icon} title={title} />
                <StepList steps={steps} />
              </ListSection>
            ))}
          </FormScrollView>
        </Sheet>
      )}
    </ListSection>
  );
}
