/** Builds both phone bundles, generates both native projects, and checks what they contain. */
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { OFFLINE_EXPO_ENV } from './serverCommand';

// Read by app.config.ts and by cast.check.ts.
process.env.CAST_RECEIVER_APP_ID = 'A1B2C3D4';

function runExpo(...args: string[]): void {
  const env = { API_BASE_URL: 'https://api.example.com', ...process.env, ...OFFLINE_EXPO_ENV };
  execFileSync('npx', ['expo', ...args], { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

if (!process.argv.includes('--skip-export')) {
  runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps');
}
runExpo('prebuild', '--clean', '--no-install');

const checkFiles = readdirSync('scripts/nativeChecks')
  .filter((name) => name.endsWith('.check.ts'))
  .map((name) => `scripts/nativeChecks/${name}`);
execFileSync('npx', ['tsx', '--test', '--test-reporter=spec', ...checkFiles], { stdio: 'inherit' });
