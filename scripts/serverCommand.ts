import { spawnSync } from 'node:child_process';

/** The arguments to `poetry` that run Python in the server's environment. */
export const POETRY_PYTHON_ARGS = ['-C', 'server', 'run', 'python'];

/** Keeps Expo's CLI off the internet, which none of the project's commands need. */
export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Exits with a one-line explanation when the server cannot be run. */
export function requireServerPackages(): void {
  const { error, status } = spawnSync('poetry', [...POETRY_PYTHON_ARGS, '-c', 'import sqlmodel']);
  if (status === 0) return;
  console.error(
    error
      ? 'Poetry is not on PATH. Install Poetry 2, then run "poetry -C server install".'
      : 'The server’s packages are missing. Run "poetry -C server install".',
  );
  process.exit(1);
}
