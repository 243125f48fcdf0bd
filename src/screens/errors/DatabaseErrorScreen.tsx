import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Dialog } from '@/src/components/overlays/Dialog';
import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { useNoticeStore } from '@/src/runtime/appContext';
import { NewerDatabaseError } from '@/src/storage/NewerDatabaseError';

import { ErrorDetails } from './ErrorDetails';

const NEWER_DATABASE_TEXTS = {
  title: 'Update Cuelight',
  message:
    'Your shows were saved by a newer version. Update the app to open them. Nothing has been deleted.',
};
const FAILED_DATABASE_TEXTS = {
  title: 'Your shows couldn’t be opened',
  message: 'Nothing has been deleted. Check that this device has free storage, then try again.',
};

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
  onCreateNewDatabase: () => Promise<void>;
}

export function DatabaseErrorScreen({
  error,
  onRetry,
  onCreateNewDatabase,
}: DatabaseErrorScreenProps): ReactElement {
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [isConfirming, setIsConfirming] = useState(false);
  const texts = error instanceof NewerDatabaseError ? NEWER_DATABASE_TEXTS : FAILED_DATABASE_TEXTS;

  function createNewDatabase(): void {
    setIsConfirming(false);
    onCreateNewDatabase().catch(() => {
      showNotice('A new library couldn’t be started. Free some storage and try again.', 'warning');
    });
  }

  return (
    <Screen>
      <Pane>
        <EmptyState icon="database-alert-outline" {...texts}>
          <Button label="Try again" variant="filled" size="large" onPress={onRetry} />
          <Button
            label="Start a new library"
            variant="plain"
            onPress={() => setIsConfirming(true)}
          />
          <ErrorDetails error={error} />
        </EmptyState>
      </Pane>
      {isConfirming && (
        <Dialog
          title="Start a new library?"
          message="Cuelight will open with no shows, and can’t switch back to the old library, even after an update. The old file stays on this device, but only exported or synced shows can be brought back."
          actions={[
            { label: 'Cancel', onPress: () => setIsConfirming(false) },
            { label: 'Start new', kind: 'destructive', onPress: createNewDatabase },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
