import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import type { CueFilter } from '@/src/project/types';
import { createTestCue, createTestProject } from '@/test/factories';
import { openStorageFixture } from '@/test/storageFixture';

const CUES = [
  createTestCue({ title: 'Café Noir', tempo: 120, key: 'E minor' }),
  createTestCue({ title: '100% Proof', tempo: 90, key: 'E minor', notes: 'A slow BALLAD' }),
  createTestCue({ title: 'take_two', tempo: 120.5 }),
  createTestCue({ title: 'Ballad for Søren', tempo: 60 }),
  createTestCue({ title: 'Don’t Stop' }),
  createTestCue({ title: 'Große Straße' }),
  createTestCue({ title: 'Ночь' }),
];

async function searchTitles(filter: Partial<CueFilter>): Promise<(string | undefined)[]> {
  const { repository, openNewProject } = await openStorageFixture();
  await repository.insertProject(createTestProject({ cues: [createTestCue({ title: 'Café' })] }));
  const project = await openNewProject(createTestProject({ cues: CUES }));
  const cueIds = await project.searchCues({ ...EMPTY_CUE_FILTER, ...filter });
  return cueIds.map((cueId) => CUES.find(({ id }) => id === cueId)?.title);
}

test.each<[Partial<CueFilter>, string[]]>([
  [{ text: 'cafe' }, ['Café Noir']],
  [{ text: ' CAFE\u0301 ' }, ['Café Noir']],
  [{ text: 'allad' }, ['100% Proof', 'Ballad for Søren']],
  [{ text: '%' }, ['100% Proof']],
  [{ text: '_' }, ['take_two']],
  [{ text: 'soren' }, ['Ballad for Søren']],
  [{ text: "don't" }, ['Don’t Stop']],
  [{ text: 'strasse' }, ['Große Straße']],
  [{ text: 'ночь' }, ['Ночь']],
  [{ text: "' OR 1 = 1 --" }, []],
  [{ text: 'proof a slow' }, []],
  [{ key: 'E minor' }, ['Café Noir', '100% Proof']],
  [{ minTempo: 90, maxTempo: 120 }, ['Café Noir', '100% Proof']],
  [{ minTempo: 120.5 }, ['take_two']],
  [{ maxTempo: 60 }, ['Ballad for Søren']],
  [{ text: 'ballad', key: 'E minor', minTempo: 80 }, ['100% Proof']],
])('searchCues(%j) returns %j', async (filter, expectedTitles) => {
  expect(await searchTitles(filter)).toEqual(expectedTitles);
});

test('an empty filter matches every cue of the project', async () => {
  expect(await searchTitles({})).toHaveLength(7);
});
