import { Directory } from 'expo-file-system';

import { pickTreeUri } from './directoryPicker';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

function failPicker(code: string) {
  const error = Object.assign(new Error(code), { code });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);
}

test('returns null when the user cancels', async () => {
  failPicker('ERR_PICKER_CANCELLED');

  expect(await pickTreeUri()).toBeNull();
});

test('rejects on any other failure', async () => {
  failPicker('ERR_UNEXPECTED');

  await expect(pickTreeUri()).rejects.toThrow('ERR_UNEXPECTED');
});
