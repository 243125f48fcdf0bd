import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';

export interface DiscardPrompt {
  onDiscard: () => void;
  onClose: () => void;
}

interface DiscardGuard {
  /** Runs `action` at once if nothing is unsaved, and otherwise once the user agrees to discard. */
  runGuarded: (action: () => void) => void;
  /** Not null while the user is being asked. */
  discardPrompt: DiscardPrompt | null;
}

/** Also guards every navigation that removes the screen, such as Android's back button. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<{ run: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setPendingAction({ run: () => navigation.dispatch(data.action) });
  });

  const runGuarded = useCallback(
    (action: () => void) => {
      if (hasUnsavedChanges) setPendingAction({ run: action });
      else action();
    },
    [hasUnsavedChanges],
  );

  return {
    runGuarded,
    discardPrompt: pendingAction && {
      onClose: () => setPendingAction(null),
      onDiscard() {
        setPendingAction(null);
        pendingAction.run();
      },
    },
  };
}
