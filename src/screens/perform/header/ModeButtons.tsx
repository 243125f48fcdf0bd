import type { ReactElement } from 'react';

import { useNavigateBack } from '@/src/components/BackButton';
import { Button, IconButton } from '@/src/components/Button';
import { MenuButton, type MenuItem } from '@/src/components/overlays/MenuButton';
import { useNoticeStore } from '@/src/runtime/appContext';
import { usePerformStore } from '@/src/runtime/projectContext';
import { playImpactHaptic } from '@/src/services/haptics';

import type { PerformLayout } from '../performLayout';
import { UnlockButton } from './UnlockButton';

interface ModeButtonsProps {
  layout: PerformLayout;
  isCompact: boolean;
  onSearch: () => void;
}

/** Lock and Edit. What does not fit the bar moves into a menu. */
export function ModeButtons({ layout, isCompact, onSearch }: ModeButtonsProps): ReactElement {
  const isLocked = usePerformStore((state) => state.isLocked);
  const setLocked = usePerformStore((state) => state.setLocked);
  const setEditing = usePerformStore((state) => state.setEditing);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const navigateBack = useNavigateBack();

  function showUnlockHint(): void {
    showNotice('Locked. Hold the lock to unlock.');
  }

  function lockStage(): void {
    setLocked(true);
    showUnlockHint();
    playImpactHaptic();
  }

  function unlockStage(): void {
    setLocked(false);
    showNotice('Unlocked.');
    playImpactHaptic();
  }

  if (isLocked)
    return (
      <UnlockButton hasLabel={layout !== 'short'} onUnlock={unlockStage} onTap={showUnlockHint} />
    );

  const search: MenuItem = { label: 'Search setlist', icon: 'magnify', onPress: onSearch };
  const lock: MenuItem = {
    label: 'Lock the stage',
    icon: 'lock-open-variant-outline',
    onPress: lockStage,
  };
  const edit: MenuItem = { label: 'Edit', icon: 'pencil-outline', onPress: () => setEditing(true) };
  const back: MenuItem = { label: 'Back to shows', icon: 'chevron-left', onPress: navigateBack };

  if (layout === 'short' && isCompact) {
    return <MenuButton label="More" items={[search, lock, edit, back]} />;
  }
  if (layout === 'short' || isCompact) {
    return <MenuButton label="More" items={[search, lock, edit]} />;
  }
  return (
    <>
      {layout === 'wide' ? (
        <IconButton {...lock} />
      ) : (
        <MenuButton label="More" items={[search, lock]} />
      )}
      <Button
        label={edit.label}
        size={layout === 'wide' ? 'regular' : 'small'}
        onPress={edit.onPress}
      />
    </>
  );
}
