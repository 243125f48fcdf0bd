/** The database was written by a later version of the app, so this version must not use it. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(version: number, supportedVersion: number) {
    super(`database version must be at most ${supportedVersion}, got ${version}`);
  }
}
