import { createEditedVersion } from '@/src/sync/projectVersion';
import { createTestProject } from '@/test/factories';
import { openStorageFixture } from '@/test/storageFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('mergeProject changes nothing if it is queued behind the opening of a show', async () => {
  const { storage, repository, openProject, listProjectNames } = await openStorageFixture();
  const tour = createTestProject();
  const gala = createTestProject({ project: { name: 'Gala' } });
  await repository.insertProject(tour);

  void openProject(tour.project.id);
  await storage.syncRepository.mergeProject(gala.project.id, () => ({
    merged: createEditedVersion(gala, {}, 'tablet'),
    conflictCopy: null,
  }));

  expect(await listProjectNames()).toEqual(['Tour']);
});
