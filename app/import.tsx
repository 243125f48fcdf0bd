import { useRoute } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/src/screens/projects/ImportScreen';

export default function ImportRoute(): ReactElement {
  // `useLocalSearchParams` decodes a second time, which would corrupt the escapes in a file URL.
  const { url = '' }: { url?: string } = useRoute().params ?? {};
  return <ImportScreen url={url} />;
}
