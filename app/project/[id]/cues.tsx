import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CueLibraryScreen } from '@/src/screens/cue-library/CueLibraryScreen';

export default function CueLibraryRoute(): ReactElement {
  const params = useLocalSearchParams<{ cueId?: string; new?: string; import?: string }>();
  const opensForm = params.cueId !== undefined || params.new === '1';
  return (
    <CueLibraryScreen
      initialFormTarget={opensForm ? { cueId: params.cueId ?? null } : null}
      isImportInitiallyOpen={params.import === '1'}
    />
  );
}
