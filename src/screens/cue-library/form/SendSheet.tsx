import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/Button';
import { FormScrollView } from '@/src/components/FormScrollView';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SegmentedControl, type SegmentOption } from '@/src/components/SegmentedControl';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { createCueSend } from '@/src/project/cues/sendList';
import type { CueSendType } from '@/src/project/types';

import { SendFields, type SendFieldsProps } from './SendFields';
import { useTestSends } from './useTestSends';

const TYPE_OPTIONS: readonly SegmentOption<CueSendType>[] = [
  { value: 'programChange', label: 'Program Change' },
  { value: 'cc', label: 'CC' },
  { value: 'note', label: 'Note' },
];

interface SendSheetProps extends SendFieldsProps {
  index: number;
  sendCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Edits one message of the list. Each change goes straight into the cue form. */
export function SendSheet({
  send,
  index,
  sendCount,
  onChange,
  onMove,
  onRemove,
  onClose,
}: SendSheetProps): ReactElement {
  const { isSplit } = useWindowLayout();
  const testSends = useTestSends();
  return (
    <Sheet
      title={`Message ${index + 1} of ${sendCount}`}
      isFullHeight={!isSplit}
      maxWidth={520}
      onClose={onClose}
      left={
        <IconButton
          icon="trash-can-outline"
          label="Remove message"
          color="danger"
          onPress={onRemove}
        />
      }
      right={<IconButton icon="check" label="Done" variant="filled" onPress={onClose} />}
    >
      <FormScrollView>
        <SegmentedControl
          label="Message type"
          options={TYPE_OPTIONS}
          value={send.type}
          onChange={(type) => onChange({ ...send, ...createCueSend(type, send.channel) })}
        />
        <SendFields key={send.type} send={send} onChange={onChange} />
        <ListSection>
          {sendCount > 1 && (
            <ListRow title="Order">
              <IconButton
                icon="arrow-up"
                label="Send earlier"
                variant="plain"
                disabled={index === 0}
                onPress={() => onMove(index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label="Send later"
                variant="plain"
                disabled={index === sendCount - 1}
                onPress={() => onMove(index + 1)}
              />
            </ListRow>
          )}
          <ListRow
            title="Test this message"
            titleColor="tint"
            onPress={() => testSends([{ ...send, delayMs: 0 }])}
          />
        </ListSection>
      </FormScrollView>
    </Sheet>
  );
}
