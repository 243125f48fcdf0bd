import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/Icon';
import { FloatingCard } from '@/src/components/overlays/FloatingCard';
import { Text } from '@/src/components/Text';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { type Notice, selectVisibleNotice } from '@/src/notices/noticeStore';
import { useNoticeStore } from '@/src/runtime/appContext';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';

const SetInlineContext = createContext<((isInline: boolean) => void) | null>(null);

/** Shows the current notice as a toast that takes no touches, unless a screen shows it inline. */
export function NoticeHost({ children }: { children: ReactNode }): ReactElement {
  const notice = useNoticeStore(selectVisibleNotice);
  const [isInline, setIsInline] = useState(false);
  const noticeText = notice?.text;

  useEffect(() => {
    if (noticeText) AccessibilityInfo.announceForAccessibility(noticeText);
  }, [noticeText]);

  return (
    <SetInlineContext value={setIsInline}>
      {children}
      {notice && !isInline && <Toast notice={notice} />}
    </SetInlineContext>
  );
}

/** Returns the current notice for the caller to draw. While `isEnabled`, there is no toast. */
export function useInlineNotice(isEnabled: boolean): Notice | null {
  const setIsInline = useRequiredContext(SetInlineContext, 'SetInlineContext');

  useEffect(() => {
    if (!isEnabled) return;
    setIsInline(true);
    return () => setIsInline(false);
  }, [isEnabled, setIsInline]);

  return useNoticeStore(selectVisibleNotice);
}

function Toast({ notice }: { notice: Notice }): ReactElement {
  const insets = useSafeAreaInsets();
  const isWarning = notice.tone === 'warning';
  const headerBottom = insets.top + MIN_TOUCH_SIZE + 8;
  return (
    <View style={[styles.container, { top: headerBottom + 4 }]}>
      <FloatingCard role="alert" style={styles.toast}>
        <Icon
          name={isWarning ? 'alert' : 'check-circle'}
          size={20}
          color={isWarning ? 'warning' : 'success'}
        />
        <Text variant="subhead" weight="medium" style={styles.text}>
          {notice.text}
        </Text>
      </FloatingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    maxWidth: 560,
    paddingHorizontal: 16,
    paddingVertical: 10,
    gap: 8,
  },
  text: { flexShrink: 1 },
});
