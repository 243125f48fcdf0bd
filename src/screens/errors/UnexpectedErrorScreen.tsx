import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Pane } from '@/src/components/Pane';

import { ErrorDetails } from './ErrorDetails';

interface UnexpectedErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** It can replace the whole app, so it reads no store. */
export function UnexpectedErrorScreen({
  error,
  onRetry,
}: UnexpectedErrorScreenProps): ReactElement {
  function navigateToShows(): void {
    // An error boundary shows this screen, whatever the route, until it is retried.
    onRetry();
    router.dismissTo('/');
  }

  return (
    <Pane>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Cuelight couldn’t show this screen. Your saved shows are not affected."
      >
        <Button label="Try again" variant="filled" size="large" onPress={onRetry} />
        <Button label="Go to Shows" variant="plain" onPress={navigateToShows} />
        <ErrorDetails error={error} />
      </EmptyState>
    </Pane>
  );
}
