import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { UnexpectedErrorScreen } from '@/src/screens/errors/UnexpectedErrorScreen';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <UnexpectedErrorScreen error={error} onRetry={() => void retry()} />;
}
