import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Dialog } from '@/src/components/overlays/Dialog';
import { ImportError } from '@/src/import-export/ImportError';
import { ErrorDetails } from '@/src/screens/errors/ErrorDetails';
import { useTheme } from '@/src/theme/useTheme';

import type { TaskRunner } from './useTaskRunner';

/** Work that ends sooner shows no dialog, which would only flash. */
const PROGRESS_DELAY_MS = 250;
const STORAGE_ADVICE =
  'Nothing was changed. Check that this device has free storage, then try again.';

export function TaskDialogs({ taskRunner }: { taskRunner: TaskRunner }): ReactElement | null {
  const { progress, failure, dismissFailure } = taskRunner;
  if (!failure) return progress && <ProgressDialog {...progress} />;

  const { title, error } = failure;
  const isImportError = error instanceof ImportError;
  return (
    <Dialog
      title={title}
      message={isImportError ? error.message : STORAGE_ADVICE}
      actions={[{ label: 'OK', kind: 'primary', onPress: dismissFailure }]}
      onClose={dismissFailure}
    >
      {!isImportError && <ErrorDetails error={error} />}
    </Dialog>
  );
}

/** It cannot be dismissed: the task is one transaction. */
function ProgressDialog({
  title,
  fraction,
}: {
  title: string;
  fraction?: number;
}): ReactElement | null {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Dialog title={title} actions={[]} onClose={() => undefined}>
      <View style={styles.indicator}>
        {fraction === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.textMuted} />
        ) : (
          <ProgressBar label={title} percent={Math.round(fraction * 100)} />
        )}
      </View>
    </Dialog>
  );
}

function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.separator }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.tint }} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { height: 32, justifyContent: 'center' },
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
