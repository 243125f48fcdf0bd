import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Text } from '@/src/components/Text';
import { useInlineNotice } from '@/src/screens/shared/NoticeHost';
import { TEXT_VARIANTS, type TextVariant } from '@/src/theme/typography';

import { useStageNotice } from './useStageNotice';

const NOTICE_COLORS = { info: 'textPrimary', warning: 'warning' } as const;

interface StatusLineProps {
  defaultText: string | null | undefined;
  variant: TextVariant;
}

/** One line that shows a notice in place of `defaultText`, so that no notice covers a control. */
export function StatusLine({ defaultText, variant }: StatusLineProps): ReactElement {
  useInlineNotice(useIsFocused());
  const notice = useStageNotice();
  return (
    <Text
      variant={variant}
      weight="regular"
      color={notice ? NOTICE_COLORS[notice.tone] : 'textMuted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={{ height: TEXT_VARIANTS[variant].lineHeight }}
    >
      {notice?.text ?? defaultText?.replace(/\s+/g, ' ')}
    </Text>
  );
}
