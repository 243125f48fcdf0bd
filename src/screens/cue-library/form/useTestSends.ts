import type { DelayedSend } from '@/src/project/types';
import { useNoticeStore } from '@/src/runtime/appContext';
import { usePerformStore } from '@/src/runtime/projectContext';

/** Returns a function that sends `sends` and shows whether they were sent. */
export function useTestSends(): (sends: readonly DelayedSend[]) => void {
  const testCueSends = usePerformStore((state) => state.testCueSends);
  const showNotice = useNoticeStore((state) => state.showNotice);

  return (sends) => {
    if (testCueSends(sends)) showNotice('Test sent.');
    else showNotice('Not sent. Connect to your computer or a MIDI device first.', 'warning');
  };
}
