import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/Text';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import type { Cue } from '@/src/project/types';
import { useProjectStore } from '@/src/runtime/projectContext';
import { estimateWidthEm } from '@/src/screens/shared/controls/fitLabel';
import { TEXT_VARIANTS, type TextVariant } from '@/src/theme/typography';
import { clampToRange } from '@/src/utils/numberRange';

const MIN_FONT_SCALE = 0.65;
const MIN_FONT_SIZE = 15;

/** The cue's number and title, or the project's name while it has no cues. It shrinks to fit. */
export function CueTitle({
  cue,
  variant,
}: {
  cue: Cue | null;
  variant: TextVariant;
}): ReactElement {
  const projectName = useProjectStore((state) => state.content.project.name);
  const [size, handleLayout] = useMeasuredSize();
  const number = cue ? `${cue.position + 1} ` : '';
  const title = cue?.title ?? projectName;
  const maxFontSize = TEXT_VARIANTS[variant].fontSize;
  const fontSize = clampToRange((size?.width ?? Infinity) / estimateWidthEm(number + title), {
    min: Math.max(MIN_FONT_SIZE, maxFontSize * MIN_FONT_SCALE),
    max: maxFontSize,
  });

  return (
    <View onLayout={handleLayout}>
      <Text
        role="heading"
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        <Text
          variant={variant}
          color="textMuted"
          isTabular
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {number}
        </Text>
        {title}
      </Text>
    </View>
  );
}
