import type { ReactElement } from 'react';

import { ListSection } from '@/src/components/ListSection';
import { setControlRect } from '@/src/project/layout/editControl';
import type { Control, GridRect } from '@/src/project/types';
import { useApplyEdit, useProjectStore } from '@/src/runtime/projectContext';

import { UndoableStepperRow } from '../UndoableStepperRow';
import { InspectorColumns } from './InspectorColumns';

interface PlacementPageProps {
  control: Control;
  hasTwoColumns: boolean;
}

/** Moves and resizes a control without dragging. Users count columns and rows from 1. */
export function PlacementPage({ control, hasTwoColumns }: PlacementPageProps): ReactElement {
  const applyEdit = useApplyEdit();
  const { gridCols, gridRows } = useProjectStore(({ content }) => content.project);
  const { id, col, row, w, h } = control;

  function setRectField(name: keyof GridRect, value: number): void {
    applyEdit((content) => setControlRect(content, id, { [name]: value }), `${id}:${name}`);
  }

  return (
    <InspectorColumns hasTwoColumns={hasTwoColumns}>
      <ListSection title="Position">
        <UndoableStepperRow
          label="Column"
          value={col + 1}
          range={{ min: 1, max: gridCols - w + 1 }}
          onChange={(value) => setRectField('col', value - 1)}
        />
        <UndoableStepperRow
          label="Row"
          value={row + 1}
          range={{ min: 1, max: gridRows - h + 1 }}
          onChange={(value) => setRectField('row', value - 1)}
        />
      </ListSection>
      <ListSection title="Size">
        <UndoableStepperRow
          label="Width"
          value={w}
          range={{ min: 1, max: gridCols - col }}
          onChange={(value) => setRectField('w', value)}
        />
        <UndoableStepperRow
          label="Height"
          value={h}
          range={{ min: 1, max: gridRows - row }}
          onChange={(value) => setRectField('h', value)}
        />
      </ListSection>
    </InspectorColumns>
  );
}
