import { createTestUuid } from '@/test/factories';
import { createTestFile } from '@/test/fakeFileExchange';

import { readProjectFile } from './readProjectFile';

test.each([
  [
    'a damaged file',
    'Tour.json',
    '{',
    /valid JSON\. Export the show again, or choose another file\.$/,
  ],
  ['a newer file', 'Tour.json', '{"schemaVersion":2}', /Update the app to open it\.$/],
  ['a spreadsheet', 'Setlist.CSV', 'Song,BPM', /import it in the Cue library\.$/],
])('readProjectFile says what to do about %s', async (_description, name, text, expectedEnding) => {
  const reading = readProjectFile(createTestFile(name, text), createTestUuid, () => {});

  await expect(reading).rejects.toThrow(expectedEnding);
});
