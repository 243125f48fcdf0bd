import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/src/components/Screen';
import { SplitView } from '@/src/components/SplitView';
import { DOUBLE_TAP_INTERVAL_MS, TouchBlocker } from '@/src/components/TouchBlocker';
import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { useDelayedValue } from '@/src/hooks/useDelayedValue';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { usePerformStore } from '@/src/runtime/projectContext';
import { LayoutEditor } from '@/src/screens/layout-editor/LayoutEditor';

import { CueNotesSheet } from './header/CueNotesSheet';
import { PedalListener } from './PedalListener';
import { getPerformLayout, SIDEBAR_WIDTH } from './performLayout';
import { SearchSheet } from './setlist/SearchSheet';
import { SetlistSheet } from './setlist/SetlistSheet';
import { SetlistSidebar } from './setlist/SetlistSidebar';
import { StagePane } from './StagePane';

export function PerformScreen(): ReactElement {
  const isEditing = usePerformStore((state) => state.isEditing);
  const isLocked = usePerformStore((state) => state.isLocked);
  const setEditing = usePerformStore((state) => state.setEditing);
  const isLeavingEditor = useDelayedValue(isEditing, DOUBLE_TAP_INTERVAL_MS) && !isEditing;
  const [isSidebarCollapsed, setIsSidebarCollapsed] = useState(false);
  const [openSheet, setOpenSheet] = useState<'setlist' | 'search' | 'notes' | null>(null);
  const isFocused = useIsFocused();
  const windowLayout = useWindowLayout();
  const isSidebarVisible = windowLayout.isSplit && !isSidebarCollapsed;
  const layout = getPerformLayout(useWindowDimensions().width, windowLayout, isSidebarVisible);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // The back button leaves edit mode, and does nothing while the stage is locked.
  useAndroidBackButton(() => setEditing(false), isFocused && (isEditing || isLocked));

  const openSetlist = isSidebarVisible ? null : () => setOpenSheet('setlist');
  const openSearch = (): void => setOpenSheet('search');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen avoidsKeyboard={isEditing}>
      <SplitView
        sidebar={windowLayout.isSplit ? <SetlistSidebar onSearch={openSearch} /> : null}
        sidebarWidth={SIDEBAR_WIDTH}
        isCollapsed={isSidebarCollapsed}
      >
        {isEditing ? (
          <LayoutEditor
            isWide={layout === 'wide'}
            onDone={() => setEditing(false)}
            onOpenSetlist={openSetlist}
          />
        ) : (
          <StagePane
            layout={layout}
            onToggleSidebar={
              windowLayout.isSplit ? () => setIsSidebarCollapsed(!isSidebarCollapsed) : null
            }
            onOpenSetlist={openSetlist}
            onSearch={openSearch}
            onOpenNotes={() => setOpenSheet('notes')}
          />
        )}
      </SplitView>
      {/* Next appears where Done was, so a double tap on Done would send a cue. */}
      {isLeavingEditor && <TouchBlocker />}
      {openSheet === 'notes' && <CueNotesSheet onClose={closeSheet} />}
      {openSheet === 'setlist' && <SetlistSheet onSearch={openSearch} onClose={closeSheet} />}
      {openSheet === 'search' && <SearchSheet onClose={closeSheet} />}
      {isFocused && !isEditing && openSheet !== 'search' && <PedalListener />}
    </Screen>
  );
}
