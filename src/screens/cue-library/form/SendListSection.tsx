import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Button } from '@/src/components/Button';
import type { IconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import type { CueFormValues } from '@/src/project/cues/cueForm';
import { moveItem } from '@/src/project/cues/moveItem';
import { appendSend, isWithinSendLimit, SEND_LIMIT_MESSAGE } from '@/src/project/cues/sendList';
import type { CueSendType, DelayedSend } from '@/src/project/types';
import { useSettingsStore } from '@/src/runtime/appContext';
import { useProjectStore } from '@/src/runtime/projectContext';

import { formatSendDetails, formatSendTitle } from '../sendText';
import { SendSheet } from './SendSheet';
import { useTestSends } from './useTestSends';

const SEND_ICONS: Record<CueSendType, IconName> = {
  programChange: 'piano',
  cc: 'tune-vertical',
  note: 'music-note',
};

export function SendListSection({ control }: { control: Control<CueFormValues> }): ReactElement {
  const { value: sends, onChange: setSends } = useController({ control, name: 'sends' }).field;
  const firstProgramNumber = useSettingsStore((state) => state.settings.firstProgramNumber);
  const defaultChannel = useProjectStore((state) => state.content.project.defaultChannel);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const testSends = useTestSends();
  const extendedSends = appendSend(sends, defaultChannel);
  const isFull = !isWithinSendLimit(extendedSends);

  function updateSends(nextSends: DelayedSend[], nextOpenIndex: number | null): void {
    setSends(nextSends);
    setOpenIndex(nextOpenIndex);
  }

  return (
    <ListSection
      title="Send when selected"
      footer={isFull ? SEND_LIMIT_MESSAGE : 'Sent in this order when you select the cue.'}
      footerColor={isWithinSendLimit(sends) ? 'textMuted' : 'danger'}
    >
      {sends.map((send, index) => (
        <ListRow
          key={index}
          icon={SEND_ICONS[send.type]}
          title={formatSendTitle(send, firstProgramNumber)}
          subtitle={formatSendDetails(send)}
          hasChevron
          onPress={() => setOpenIndex(index)}
        />
      ))}
      <ListRow
        icon="plus-circle"
        title="Add message"
        titleColor="tint"
        disabled={isFull}
        onPress={() => updateSends(extendedSends, sends.length)}
      >
        {sends.length > 0 && (
          <Button label="Test" variant="plain" onPress={() => testSends(sends)} />
        )}
      </ListRow>
      {openIndex !== null && sends[openIndex] && (
        <SendSheet
          send={sends[openIndex]}
          index={openIndex}
          sendCount={sends.length}
          onChange={(changedSend) =>
            setSends(sends.map((send, index) => (index === openIndex ? changedSend : send)))
          }
          onMove={(toIndex) => updateSends(moveItem(sends, openIndex, toIndex), toIndex)}
          onRemove={() =>
            updateSends(
              sends.filter((_, index) => index !== openIndex),
              null,
            )
          }
          onClose={() => setOpenIndex(null)}
        />
      )}
    </ListSection>
  );
}
