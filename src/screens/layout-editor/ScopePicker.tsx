import type { ReactElement } from 'react';

import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useNoticeStore } from '@/src/runtime/appContext';
import { useCurrentCue } from '@/src/runtime/projectContext';

const OPTIONS = [
  { label: 'This cue', value: false },
  { label: 'All cues', value: true },
];

interface ScopePickerProps {
  label: string;
  /** The current cue's id for "This cue", or null for "All cues". */
  cueId: string | null;
  onChange: (cueId: string | null) => void;
}

/** The "This cue / All cues" choice. It says why when the cue can show no control of its own. */
export function ScopePicker({ label, cueId, onChange }: ScopePickerProps): ReactElement {
  const cue = useCurrentCue();
  const showNotice = useNoticeStore((state) => state.showNotice);

  function selectScope(isShared: boolean): void {
    if (isShared) {
      onChange(null);
    } else if (!cue) {
      showNotice('Add a cue to the setlist first.', 'warning');
    } else if (cue.useSharedLayout) {
      showNotice('This cue shows shared controls only. Turn that off under Grid.', 'warning');
    } else {
      onChange(cue.id);
    }
  }

  return (
    <SegmentedControl
      label={label}
      options={OPTIONS}
      value={cueId === null}
      onChange={selectScope}
    />
  );
}
