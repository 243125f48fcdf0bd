import { describeLinkWarning } from '@/src/connection/describeLink';
import { type Notice, selectVisibleNotice } from '@/src/notices/noticeStore';
import { useConnectionStore, useNoticeStore } from '@/src/runtime/appContext';

/** Returns the current notice, or else the warning about a link that cannot send. */
export function useStageNotice(): Notice | null {
  const notice = useNoticeStore(selectVisibleNotice);
  const linkWarning = useConnectionStore(describeLinkWarning);
  return notice ?? (linkWarning === null ? null : { text: linkWarning, tone: 'warning' });
}
