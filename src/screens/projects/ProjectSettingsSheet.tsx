import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SegmentedControl, type SegmentOption } from '@/src/components/SegmentedControl';
import { StepperRow } from '@/src/components/StepperRow';
import { SwitchRow } from '@/src/components/SwitchRow';
import { CHANNEL_RANGE, GRID_COLS_RANGE, GRID_ROWS_RANGE } from '@/src/project/limits';
import type { CueTriggerMode } from '@/src/project/types';
import { useSettingsStore } from '@/src/runtime/appContext';
import type { ProjectSummary } from '@/src/storage/types';

import { useProjectSettings } from './useProjectSettings';

const TRIGGER_MODE_OPTIONS: SegmentOption<CueTriggerMode>[] = [
  { value: 'select', label: 'Select' },
  { value: 'go', label: 'GO' },
];

const TRIGGER_MODE_HINTS: Record<CueTriggerMode, string> = {
  select: 'A cue is sent as soon as you tap it, or move to it with Next or Previous.',
  go: 'Tapping a cue only puts it on standby. It is sent when you press GO.',
};

const GRID_SHRINK_HINT = 'The last row or column must be empty before you remove it.';

interface ProjectSettingsSheetProps {
  project: ProjectSummary;
  onClose: () => void;
}

export function ProjectSettingsSheet({
  project,
  onClose,
}: ProjectSettingsSheetProps): ReactElement {
  const { values, gridRefusal, changeSettings, setSyncEnabled } = useProjectSettings(project);
  const isCloudSyncEnabled = useSettingsStore((state) => state.settings.isCloudSyncEnabled);

  return (
    <Sheet
      title="Project settings"
      subtitle={project.name}
      maxWidth={500}
      onClose={onClose}
      right={<IconButton icon="check" label="Done" variant="filled" onPress={onClose} />}
    >
      <FormScrollView>
        <ListSection title="Cues" footer={TRIGGER_MODE_HINTS[values.cueTriggerMode]}>
          <ListRow title="Cue mode">
            <SegmentedControl
              label="Cue mode"
              options={TRIGGER_MODE_OPTIONS}
              value={values.cueTriggerMode}
              onChange={(cueTriggerMode) => changeSettings({ cueTriggerMode })}
            />
          </ListRow>
        </ListSection>
        <ListSection
          title="Grid"
          footer={`${gridRefusal ?? 'Every cue uses this grid.'} ${GRID_SHRINK_HINT}`}
          footerColor={gridRefusal ? 'danger' : 'textMuted'}
        >
          <StepperRow
            label="Columns"
            range={GRID_COLS_RANGE}
            value={values.gridCols}
            onChange={(gridCols) => changeSettings({ gridCols })}
          />
          <StepperRow
            label="Rows"
            range={GRID_ROWS_RANGE}
            value={values.gridRows}
            onChange={(gridRows) => changeSettings({ gridRows })}
          />
        </ListSection>
        <ListSection title="MIDI" footer="New controls and sends start on this channel.">
          <StepperRow
            label="Default channel"
            range={CHANNEL_RANGE}
            value={values.defaultChannel}
            onChange={(defaultChannel) => changeSettings({ defaultChannel })}
          />
        </ListSection>
        <ListSection
          title="Cloud"
          footer={
            isCloudSyncEnabled
              ? 'Turning this off deletes nothing.'
              : 'This applies once Cloud sync is on in Settings.'
          }
        >
          <SwitchRow
            title="Sync this project"
            value={values.syncEnabled}
            onChange={setSyncEnabled}
          />
        </ListSection>
      </FormScrollView>
    </Sheet>
  );
}
