// `npm run bridge:build` makes a program for this operating system that runs without Node.
import path from 'node:path';

import { createExecutable } from './createExecutable';

async function main(): Promise<void> {
  console.log(`Built ${await createExecutable(path.join(__dirname, '../dist'))}`);
}

void main();
