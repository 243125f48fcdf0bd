import type { ReactElement } from 'react';

import { Dialog } from '@/src/components/overlays/Dialog';
import type { EndpointInfo, EndpointKind } from '@/src/connection/Endpoint';
import { useConnectionStore } from '@/src/runtime/appContext';

const FORGET_MESSAGES: Record<EndpointKind, string> = {
  wifiBridge: 'To connect again, you’ll need to press Allow on that computer.',
  usb: 'Cuelight will no longer connect to it automatically.',
};

interface ForgetDialogProps {
  endpoint: EndpointInfo;
  onClose: () => void;
}

export function ForgetDialog({ endpoint, onClose }: ForgetDialogProps): ReactElement {
  const forgetEndpoint = useConnectionStore((state) => state.forgetEndpoint);

  function handleForget(): void {
    onClose();
    forgetEndpoint(endpoint);
  }

  return (
    <Dialog
      title={`Forget ${endpoint.name}?`}
      message={FORGET_MESSAGES[endpoint.kind]}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Forget', kind: 'destructive', onPress: handleForget },
      ]}
    />
  );
}
