/** Prepares the development database, then runs the API, the worker and Metro until Ctrl-C. */
import { spawn, spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { OFFLINE_EXPO_ENV, POETRY_PYTHON_ARGS, requireServerPackages } from './serverCommand';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
    'api-port': { type: 'string', default: '8000' },
  },
});
const devArgs = [...POETRY_PYTHON_ARGS, '-m', 'dev'];

requireServerPackages();
if (spawnSync('poetry', [...devArgs, 'prepare'], { stdio: 'inherit' }).status !== 0)
  process.exit(1);

console.log(`App    http://localhost:${options.port} (the SIM tab opens the simulator)`);
console.log(`Admin  http://localhost:${options['api-port']}/admin`);

const devCommand = ['poetry', ...devArgs].join(' ');
const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${devCommand} api --host ${options.lan ? '0.0.0.0' : '127.0.0.1'} --port ${options['api-port']}`,
    },
    { name: 'worker', command: `${devCommand} worker` },
    {
      name: 'metro',
      command: `expo start dev --dev-client ${options.lan ? '--lan' : '--localhost'} --port ${options.port}`,
      env: { ...OFFLINE_EXPO_ENV, EXPO_PUBLIC_API_PORT: options['api-port'] },
    },
  ],
  {
    killOthersOn: ['failure', 'success'],
    // Outside the terminal's process group each gets one interrupt; uvicorn aborts on a second.
    spawn: (command, spawnOptions) =>
      spawn(command, { ...spawnOptions, shell: true, detached: true }),
  },
);
result.catch(() => (process.exitCode = 1));
