import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/Button';
import { useCurrentCue } from '@/src/runtime/projectContext';
import { formatCueSummary } from '@/src/screens/shared/cueText';

import { CueNotesButton } from './CueNotesButton';
import { CueTitle } from './CueTitle';
import { SendCueButton } from './SendCueButton';
import { StatusLine } from './StatusLine';

interface InlineCueHeaderProps {
  onOpenSetlist: (() => void) | null;
  onOpenNotes: () => void;
}

/** The current cue inside the single header row of a phone in landscape. */
export function InlineCueHeader({
  onOpenSetlist,
  onOpenNotes,
}: InlineCueHeaderProps): ReactElement {
  const cue = useCurrentCue();
  return (
    <>
      {onOpenSetlist && (
        <IconButton icon="format-list-numbered" label="Show setlist" onPress={onOpenSetlist} />
      )}
      <CueNotesButton onPress={cue && onOpenNotes}>
        <CueTitle cue={cue} variant="headline" />
        <StatusLine defaultText={cue && formatCueSummary(cue)} variant="caption" />
      </CueNotesButton>
      <SendCueButton />
    </>
  );
}
