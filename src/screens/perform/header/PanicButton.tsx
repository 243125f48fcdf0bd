import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/src/components/Button';
import { useNoticeStore } from '@/src/runtime/appContext';
import { usePerformStore } from '@/src/runtime/projectContext';
import { playImpactHaptic } from '@/src/services/haptics';

export function PanicButton({ size }: Pick<ButtonProps, 'size'>): ReactElement {
  const sendPanic = usePerformStore((state) => state.sendPanic);
  const showNotice = useNoticeStore((state) => state.showNotice);

  function handlePress(): void {
    const isSent = sendPanic();
    if (isSent) showNotice('Panic sent. All notes are off.');
    else showNotice('Panic not sent: no connection.', 'warning');
    playImpactHaptic();
  }

  return <Button label="Panic" color="danger" size={size} isMultiTouch onPress={handlePress} />;
}
