import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/Icon';
import { FloatingCard } from '@/src/components/overlays/FloatingCard';
import { Text } from '@/src/components/Text';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { type Notice, selectVisibleNotice } from '@/src/notices/noticeStore';
import { useNoticeStore } from '@/src/runtime/appContext';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

const SetInlineContext = createContext<((isInline: boolean) => void) | null>(null);

/** Shows the current notices, unless a screen shows them inline. */
export function NoticeHost({ children }: { children: ReactNode }): ReactElement {
  const transientNotice = useNoticeStore((state) => state.transientNotice);
  const persistentNotice = useNoticeStore((state) => state.persistentNotice);
  const [isInline, setIsInline] = useState(false);
  const noticeText = useNoticeStore(selectVisibleNotice)?.text;

  useEffect(() => {
    if (noticeText) AccessibilityInfo.announceForAccessibility(noticeText);
  }, [noticeText]);

  return (
    <SetInlineContext value={setIsInline}>
      {children}
      {persistentNotice && !isInline && <Banner notice={persistentNotice} />}
      {transientNotice && !isInline && <Toast notice={transientNotice} />}
    </SetInlineContext>
  );
}

/** Returns the current notice for the caller to draw. While `isEnabled`, the host draws none. */
export function useInlineNotice(isEnabled: boolean): Notice | null {
  const setIsInline = useRequiredContext(SetInlineContext, 'SetInlineContext');

  useEffect(() => {
    if (!isEnabled) return;
    setIsInline(true);
    return () => setIsInline(false);
  }, [isEnabled, setIsInline]);

  return useNoticeStore(selectVisibleNotice);
}

/** Takes no touches. Beside a detail pane it stays over the sidebar's title, clear of any form. */
function Toast({ notice }: { notice: Notice }): ReactElement {
  const insets = useSafeAreaInsets();
  const { isSplit } = useWindowLayout();
  const headerBottom = insets.top + MIN_TOUCH_SIZE + 8;
  return (
    <View style={[styles.toastArea, isSplit && styles.sidebarToastArea, { top: headerBottom + 4 }]}>
      <FloatingCard role="alert" style={[styles.content, styles.toast]}>
        <NoticeContent notice={notice} />
      </FloatingCard>
    </View>
  );
}

/** Takes its own space under the screen, because it can stay for a long time. */
function Banner({ notice }: { notice: Notice }): ReactElement {
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: colors.surfaceRaised,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: bottom,
      }}
    >
      <View role="alert" style={styles.content}>
        <NoticeContent notice={notice} />
      </View>
    </View>
  );
}

function NoticeContent({ notice }: { notice: Notice }): ReactElement {
  const isWarning = notice.tone === 'warning';
  return (
    <>
      <Icon
        name={isWarning ? 'alert' : 'check-circle'}
        size={20}
        color={isWarning ? 'warning' : 'success'}
      />
      <Text variant="subhead" weight="medium" style={styles.text}>
        {notice.text}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  sidebarToastArea: { right: '56%', justifyContent: 'flex-start' },
  toast: { flexShrink: 1, maxWidth: 468 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 10,
    gap: 8,
  },
  text: { flexShrink: 1 },
});
