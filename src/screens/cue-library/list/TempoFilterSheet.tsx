import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberStepper } from '@/src/components/NumberStepper';
import { Sheet } from '@/src/components/overlays/Sheet';
import { TEMPO_RANGE } from '@/src/project/limits';

import { formatTempoFilter, sortTempoBounds, type TempoFilter } from './tempoFilter';

// Adjacent presets share a bound, so that no tempo with decimals falls between two.
const PRESETS = [
  { title: 'Slow', minTempo: null, maxTempo: 90 },
  { title: 'Medium', minTempo: 90, maxTempo: 120 },
  { title: 'Fast', minTempo: 120, maxTempo: null },
];

const BOUNDS = [
  { name: 'minTempo', title: 'Slowest', initialValue: 90 },
  { name: 'maxTempo', title: 'Fastest', initialValue: 120 },
] as const;

interface TempoFilterSheetProps {
  value: TempoFilter;
  onChange: (value: TempoFilter) => void;
  onClose: () => void;
}

export function TempoFilterSheet({
  value,
  onChange,
  onClose,
}: TempoFilterSheetProps): ReactElement {
  const [draft, setDraft] = useState(value);

  function applyFilter(filter: TempoFilter): void {
    onChange(sortTempoBounds(filter));
    onClose();
  }

  return (
    <Sheet
      title="Tempo"
      maxWidth={480}
      onClose={() => applyFilter(draft)}
      left={
        <Button label="Clear" onPress={() => applyFilter({ minTempo: null, maxTempo: null })} />
      }
      right={<Button label="Done" variant="filled" onPress={() => applyFilter(draft)} />}
    >
      <FormScrollView>
        <ListSection>
          {PRESETS.map((preset) => (
            <ListRow
              key={preset.title}
              title={preset.title}
              value={formatTempoFilter(preset) ?? ''}
              onPress={() => applyFilter(preset)}
            />
          ))}
        </ListSection>
        <ListSection title="Your own range" footer="Cues without a tempo are hidden.">
          {BOUNDS.map(({ name, title, initialValue }) => (
            <ListRow key={name} title={title}>
              <NumberStepper
                label={`${title} tempo`}
                value={draft[name]}
                range={TEMPO_RANGE}
                step={5}
                initialValue={initialValue}
                onChange={(tempo) => setDraft({ ...draft, [name]: tempo })}
                onClear={() => setDraft({ ...draft, [name]: null })}
              />
            </ListRow>
          ))}
        </ListSection>
      </FormScrollView>
    </Sheet>
  );
}
