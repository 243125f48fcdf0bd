import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  for (const command of BROWSER_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`Chromium is required: none of ${BROWSER_COMMANDS.join(', ')} is on PATH`);
}

export const BROWSER_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};
