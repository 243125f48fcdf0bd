import { mdiMidiPort } from '@mdi/js';
import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { describeMessage, formatHexBytes } from '@/src/midi/descriptions';
import { formatCount } from '@/src/utils/text';

import type { ActivityEntry, ActivityResult, ActivityState } from '../../src/server/activityLog';
import { Icon } from '../components/Icon';
import { RowText } from '../components/RowText';
import { Section } from '../components/Section';

/** Programs are shown as 1 to 128, which is the app's default. */
const FIRST_PROGRAM_NUMBER = 1;

const RESULT_LABELS: Record<ActivityResult, string | null> = {
  sent: null,
  notSent: 'not sent',
  released: 'auto-released',
};

function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const resultLabel = RESULT_LABELS[entry.result];
  return (
    <li className="row activity-row">
      <time className="muted">{format(entry.time, 'HH:mm:ss.SSS')}</time>
      <code>{formatHexBytes(entry.message)}</code>
      <span className="row-text subhead">
        {describeMessage(entry.message, FIRST_PROGRAM_NUMBER)}
      </span>
      {resultLabel && <span className="caption warning">{resultLabel}</span>}
    </li>
  );
}

export function ActivitySection({ activity }: { activity: ActivityState }): ReactElement {
  const { entries, droppedFrameCount } = activity;
  const footer =
    droppedFrameCount > 0 ? `${formatCount(droppedFrameCount, 'invalid message')} ignored.` : null;

  return (
    <Section title="Activity" footer={footer}>
      {entries.length === 0 ? (
        <div className="row padded">
          <Icon path={mdiMidiPort} color="muted" />
          <RowText title="No messages yet">Play a control in Cuelight to see it here.</RowText>
        </div>
      ) : (
        <ol className="activity-list" aria-label="Latest messages" tabIndex={0}>
          {entries.map((entry) => (
            <ActivityRow key={entry.id} entry={entry} />
          ))}
        </ol>
      )}
    </Section>
  );
}
