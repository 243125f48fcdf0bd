import { Directory } from 'expo-file-system';

/** Shows Android's directory picker. Access survives restarts. Returns null if the user cancels. */
export async function pickTreeUri(): Promise<string | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return directory.uri;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}
