import type { ReactElement } from 'react';

import { Text } from '@/src/components/Text';
import type { Cue } from '@/src/project/types';
import { useProjectStore } from '@/src/runtime/projectContext';
import type { TextVariant } from '@/src/theme/typography';

/** The cue's number and title, or the project's name while it has no cues. */
export function CueTitle({
  cue,
  variant,
}: {
  cue: Cue | null;
  variant: TextVariant;
}): ReactElement {
  const projectName = useProjectStore((state) => state.content.project.name);
  return (
    <Text role="heading" variant={variant} numberOfLines={1} allowFontScaling={false}>
      {cue && (
        <Text variant={variant} color="textMuted" allowFontScaling={false}>
          {`${cue.position + 1} `}
        </Text>
      )}
      {cue?.title ?? projectName}
    </Text>
  );
}
