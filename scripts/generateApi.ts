/** Writes server/openapi.json and the app's API types. With --check, reports drift instead. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

function runCommand(command: string, args: string[], input?: string): string {
  return execFileSync(command, args, { encoding: 'utf8', input });
}

const openApiText = runCommand('poetry', [
  ...['-C', 'server', 'run'],
  ...['python', '-m', 'homestretch', 'openapi'],
]);
const outputs = {
  'server/openapi.json': openApiText,
  'src/api/schema.d.ts': runCommand(
    'openapi-typescript',
    ['--root-types', '--root-types-no-schema-prefix'],
    openApiText,
  ),
};

for (const [path, text] of Object.entries(outputs)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, text);
  } else if (readFileSync(path, 'utf8') !== text) {
    console.error(`${path} differs from the server's routes; run "npm run generate:api"`);
    process.exitCode = 1;
  }
}
