import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { playWarningHaptic } from '@/src/services/haptics';

/** `fraction` is 0 to 1. Leave it out for a step of unknown length. */
type ShowProgress = (title: string, fraction?: number) => void;

export interface TaskRunner {
  progress: { title: string; fraction?: number } | null;
  failure: { title: string; error: unknown } | null;
  /** A double tap runs `task` once: this does nothing during a task or after leaving the screen. */
  runTask: (failureTitle: string, task: (showProgress: ShowProgress) => Promise<void>) => void;
  dismissFailure: () => void;
}

/** Runs one asynchronous task at a time. `TaskDialogs` shows its progress and its failure. */
export function useTaskRunner(): TaskRunner {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);
  const [progress, setProgress] = useState<TaskRunner['progress']>(null);
  const [failure, setFailure] = useState<TaskRunner['failure']>(null);

  return {
    progress,
    failure,
    dismissFailure: () => setFailure(null),

    runTask(failureTitle, task) {
      if (isRunningRef.current || !navigation.isFocused()) return;
      isRunningRef.current = true;
      task((title, fraction) => setProgress({ title, fraction }))
        .catch((error: unknown) => {
          setFailure({ title: failureTitle, error });
          playWarningHaptic();
        })
        .finally(() => {
          isRunningRef.current = false;
          setProgress(null);
        });
    },
  };
}
