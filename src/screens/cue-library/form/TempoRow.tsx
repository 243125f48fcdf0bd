import { type ReactElement, type Ref, useRef } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Button } from '@/src/components/Button';
import { ListRow } from '@/src/components/ListRow';
import { NumberStepper } from '@/src/components/NumberStepper';
import type { TextFieldHandle } from '@/src/components/TextField';
import type { CueFormValues } from '@/src/project/cues/cueForm';
import { appendTapTime, getTappedTempo } from '@/src/project/cues/tapTempo';
import { TEMPO_RANGE } from '@/src/project/limits';
import { playSelectionHaptic } from '@/src/services/haptics';

const INITIAL_TEMPO = 120;

interface TempoRowProps {
  ref: Ref<TextFieldHandle>;
  control: Control<CueFormValues>;
  onSubmit: () => void;
}

export function TempoRow({ ref, control, onSubmit }: TempoRowProps): ReactElement {
  const { field } = useController({ control, name: 'tempo' });
  const tapTimesRef = useRef<number[]>([]);

  function handleTap(): void {
    tapTimesRef.current = appendTapTime(tapTimesRef.current, performance.now());
    const tappedTempo = getTappedTempo(tapTimesRef.current);
    if (tappedTempo !== null) field.onChange(tappedTempo);
    playSelectionHaptic();
  }

  return (
    <ListRow title="Tempo">
      <Button
        label="Tap tempo"
        variant="plain"
        accessibilityHint="Tap in time with the song"
        onPress={handleTap}
      />
      <NumberStepper
        ref={ref}
        label="Tempo"
        value={field.value}
        range={TEMPO_RANGE}
        decimalCount={2}
        initialValue={INITIAL_TEMPO}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
    </ListRow>
  );
}
