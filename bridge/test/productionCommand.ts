import path from 'node:path';

import { type Command, createTypeScriptCommand } from './childProcess';

/** Returns the built program if BRIDGE_EXECUTABLE names it, else what `npm run bridge` runs. */
export function getProductionBridgeCommand(): Command {
  const executablePath = process.env.BRIDGE_EXECUTABLE;
  return executablePath
    ? [path.resolve(executablePath)]
    : createTypeScriptCommand('bridge/src/main.ts');
}
