import { router } from 'expo-router';

import { useProjectStore } from '@/src/runtime/projectContext';

/** Returns a function that opens the cue library, optionally with a new cue or the import. */
export function useOpenCueLibrary(): (action?: 'new' | 'import') => void {
  const id = useProjectStore((state) => state.content.project.id);
  return (action) => {
    router.navigate({
      pathname: '/project/[id]/cues',
      params: action ? { id, [action]: '1' } : { id },
    });
  };
}
