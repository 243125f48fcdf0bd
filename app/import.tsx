import { useRoute } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/src/screens/projects/ImportScreen';

// An error here must not reach the root boundary, which would close the show underneath.
export { RouteErrorBoundary as ErrorBoundary } from '@/src/screens/root/RouteErrorBoundary';

export default function ImportRoute(): ReactElement {
  // `useLocalSearchParams` decodes a second time, which would corrupt the escapes in a file URL.
  const { url = '' }: { url?: string } = useRoute().params ?? {};
  return <ImportScreen url={url} />;
}
