import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from making outside requests and from advertising over Bonjour. */
export const OFFLINE_EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
