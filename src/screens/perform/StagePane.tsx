import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { useSettingsStore } from '@/src/runtime/appContext';
import { LatestMessages } from '@/src/screens/connection/LatestMessages';

import { ControlGrid } from './grid/ControlGrid';
import { CueHeader } from './header/CueHeader';
import { CueStepButtons } from './header/CueStepButtons';
import { StageBar, type StageBarProps } from './header/StageBar';

/** The detail pane outside edit mode. Everything around the grid has a fixed height. */
export function StagePane(props: StageBarProps): ReactElement {
  const { layout, onOpenSetlist, onOpenNotes } = props;
  const { isSplit } = useWindowLayout();
  const showsMessages = useSettingsStore((state) => state.settings.showsMessagesWhilePerforming);

  return (
    <View style={[styles.pane, isSplit && styles.tabletPane]}>
      <StageBar {...props} />
      {layout !== 'short' && (
        <CueHeader
          isWide={layout === 'wide'}
          onOpenSetlist={isSplit ? null : onOpenSetlist}
          onOpenNotes={onOpenNotes}
        />
      )}
      <ControlGrid />
      {showsMessages && <LatestMessages />}
      {layout === 'narrow' && <CueStepButtons layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, paddingHorizontal: 8, gap: 8 },
  tabletPane: { paddingHorizontal: 16 },
});
