import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import sirv from 'sirv';

import {
  OFFLINE_EXPO_ENV,
  POETRY_PYTHON_ARGS,
  requireServerPackages,
} from '../scripts/serverCommand';

const WEB_DIRECTORY = path.resolve('.cache/web');

async function listenOnFreePort(listener?: RequestListener): Promise<[Server, number]> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return [server, (server.address() as AddressInfo).port];
}

function exportDevEntry(): void {
  const args = ['expo', 'export', '-p', 'web', '--no-minify', '--output-dir', WEB_DIRECTORY, 'dev'];
  execFileSync('npx', args, { env: { ...process.env, ...OFFLINE_EXPO_ENV } });
}

/** Gives this run a database, Redis keys and a data directory of its own. */
function createServerEnv(runName: string, dataDirectory: string): NodeJS.ProcessEnv {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432');
  databaseUrl.pathname = `/${runName}`;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: `${runName}:`,
    DATA_DIRECTORY: dataDirectory,
  };
}

/** Serves the exported dev entry and starts the real API and worker. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  requireServerPackages();
  if (!process.env.E2E_REUSE_EXPORT) exportDevEntry();
  const [webServer, webPort] = await listenOnFreePort(sirv(WEB_DIRECTORY, { single: true }));

  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'homestretch-e2e-'));
  const env = createServerEnv(`homestretch_e2e_${Date.now()}_${process.pid}`, dataDirectory);
  const devArgs = [...POETRY_PYTHON_ARGS, '-m', 'dev'];
  execFileSync('poetry', [...devArgs, 'prepare'], { env });

  const [portHolder, apiPort] = await listenOnFreePort();
  portHolder.close();
  const processes = [['api', '--port', String(apiPort)], ['worker']].map((args) =>
    spawn('poetry', [...devArgs, ...args], {
      env,
      stdio: process.env.E2E_LOGS ? 'inherit' : 'ignore',
    }),
  );
  const exits = processes.map((child) => once(child, 'exit'));

  process.env.E2E_WEB_URL = `http://127.0.0.1:${webPort}`;
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;
  await expect(() => fetch(`${process.env.E2E_API_URL}/health`)).toPass({ timeout: 90_000 });

  return async () => {
    webServer.close();
    processes.forEach((child) => child.kill());
    await Promise.all(exits);
    execFileSync('poetry', [...devArgs, 'drop'], { env });
    rmSync(dataDirectory, { recursive: true });
  };
}
