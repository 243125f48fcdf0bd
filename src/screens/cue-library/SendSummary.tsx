import type { ReactElement } from 'react';

import { Text } from '@/src/components/Text';
import type { CueFields } from '@/src/project/cues/cueEdits';
import { listCueSends } from '@/src/project/cueSends';
import { useSettingsStore } from '@/src/runtime/appContext';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { formatSendTitle } from './sendText';

/** A cue's first send and the number of further ones: "Program 12 +1". */
export function SendSummary({ cue }: { cue: CueFields }): ReactElement | null {
  const firstProgramNumber = useSettingsStore((state) => state.settings.firstProgramNumber);
  const [firstSend, ...laterSends] = listCueSends(cue);
  if (!firstSend) return null;
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {formatSendTitle(firstSend, firstProgramNumber)}
      {laterSends.length > 0 && ` +${laterSends.length}`}
    </Text>
  );
}
