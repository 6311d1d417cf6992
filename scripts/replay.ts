/** Runs captured Bluetooth notifications through the production codecs and recorder. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { replayCapture } from './replay/replayCapture';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s replay -- FILE…');
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    // npm runs scripts in the package root; INIT_CWD is the directory of the caller.
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
    const { output, mismatches } = replayCapture(JSON.parse(text.trim()));
    console.log(JSON.stringify(output));
    mismatches.forEach((mismatch) => console.error(`${path}: ${mismatch}`));
    if (mismatches.length > 0) process.exitCode ??= 1;
  } catch (error) {
    console.error(`${path}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 2;
  }
}
