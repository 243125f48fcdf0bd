import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/src/components/BackButton';
import { FormScrollView } from '@/src/components/FormScrollView';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LargeTitle } from '@/src/components/LargeTitle';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { SegmentedControl, type SegmentOption } from '@/src/components/SegmentedControl';
import { StepperRow } from '@/src/components/StepperRow';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import type { FirstProgramNumber } from '@/src/midi/descriptions';
import { CHANNEL_RANGE } from '@/src/project/limits';
import { useSettingsStore } from '@/src/runtime/appContext';
import type { ThemeName } from '@/src/settings/settingsStore';

import { AboutSection } from './AboutSection';
import { CloudSection } from './CloudSection';

const PROGRAM_NUMBER_OPTIONS: SegmentOption<FirstProgramNumber>[] = [
  { value: 0, label: '0–127' },
  { value: 1, label: '1–128' },
];

const THEME_OPTIONS: SegmentOption<ThemeName>[] = [
  { value: 'stage', label: 'Stage' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { isShort } = useWindowLayout();

  return (
    <Screen>
      <Pane>
        <HeaderBar left={<BackButton />} title={isShort ? 'Settings' : undefined} />
        {!isShort && (
          <View style={styles.column}>
            <LargeTitle title="Settings" />
          </View>
        )}
        <FormScrollView contentStyle={styles.column}>
          <CloudSection />
          <ListSection
            title="MIDI"
            footer="New projects start on the default channel. Number programs the way your software does."
          >
            <StepperRow
              label="Default channel"
              range={CHANNEL_RANGE}
              value={settings.defaultChannel}
              onChange={(defaultChannel) => updateSettings({ defaultChannel })}
            />
            <ListRow title="Programs">
              <SegmentedControl
                label="Programs"
                options={PROGRAM_NUMBER_OPTIONS}
                value={settings.firstProgramNumber}
                onChange={(firstProgramNumber) => updateSettings({ firstProgramNumber })}
              />
            </ListRow>
          </ListSection>
          <ListSection title="Display">
            <ListRow title="Theme">
              <SegmentedControl
                label="Theme"
                options={THEME_OPTIONS}
                value={settings.theme}
                onChange={(theme) => updateSettings({ theme })}
              />
            </ListRow>
            <SwitchRow
              title="Autosave notices"
              value={settings.showsAutosaveNotices}
              onChange={(showsAutosaveNotices) => updateSettings({ showsAutosaveNotices })}
            />
          </ListSection>
          <AboutSection />
        </FormScrollView>
      </Pane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 640 },
});
