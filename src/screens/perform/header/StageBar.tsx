import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BackButton } from '@/src/components/BackButton';
import { IconButton } from '@/src/components/Button';
import { usePerformStore } from '@/src/runtime/projectContext';
import { ConnectionBadge } from '@/src/screens/connection/ConnectionBadge';

import { isBarCompact, type PerformLayout } from '../performLayout';
import { CueStepButtons } from './CueStepButtons';
import { InlineCueHeader } from './InlineCueHeader';
import { ModeButtons } from './ModeButtons';
import { PanicButton } from './PanicButton';

export interface StageBarProps {
  layout: PerformLayout;
  /** Null where the window has no sidebar. */
  onToggleSidebar: (() => void) | null;
  /** Null while the sidebar shows the setlist. */
  onOpenSetlist: (() => void) | null;
  onSearch: () => void;
  onOpenNotes: () => void;
}

/** The top row of the Perform screen. */
export function StageBar({
  layout,
  onToggleSidebar,
  onOpenSetlist,
  onSearch,
  onOpenNotes,
}: StageBarProps): ReactElement {
  const isLocked = usePerformStore((state) => state.isLocked);
  const isCompact = isBarCompact(layout, useWindowDimensions().width);
  const hasBackButton = !onToggleSidebar && !isLocked && !(isCompact && layout === 'short');

  return (
    <View style={[styles.bar, layout === 'wide' && styles.wideBar]}>
      {onToggleSidebar && (
        <IconButton
          icon="dock-left"
          label={onOpenSetlist ? 'Show setlist' : 'Hide setlist'}
          onPress={onToggleSidebar}
        />
      )}
      {hasBackButton && <BackButton />}
      {layout === 'short' && (
        <InlineCueHeader onOpenNotes={onOpenNotes} onOpenSetlist={onOpenSetlist} />
      )}
      <View style={[styles.badge, layout === 'narrow' && styles.spacer]}>
        <ConnectionBadge isMultiTouch />
      </View>
      <PanicButton size={layout === 'wide' ? 'regular' : 'small'} />
      <ModeButtons layout={layout} isCompact={isCompact} onSearch={onSearch} />
      {layout === 'wide' && <View style={styles.spacer} />}
      {layout !== 'narrow' && <CueStepButtons layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Previous and Next are taller than the other buttons, which stay level with the sidebar's.
  wideBar: { marginTop: -6, gap: 10 },
  badge: { flexDirection: 'row', flexShrink: 1 },
  spacer: { flex: 1 },
});
