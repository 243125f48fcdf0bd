import type { ReactElement } from 'react';

import { Dialog } from '@/src/components/overlays/Dialog';

interface DiscardDialogProps {
  title: string;
  message: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, ...dialogProps }: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: 'Keep editing', onPress: dialogProps.onClose },
        { label: 'Discard', kind: 'destructive', onPress: onDiscard },
      ]}
    />
  );
}
