import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';

import { expect, type FullConfig } from '@playwright/test';
import { concurrently } from 'concurrently';

import { findPortInUse } from '../../dev/runner/ports';
import { getServerCommands, PYTHON_PATH, runDatabaseCommands } from '../../dev/runner/serverProcesses';
import { getPorts, readSettings, type Ports, type Settings } from '../../dev/runner/settings';
import { getInstallationUrls } from './installation';

const LOG_PATH = 'test-results/server.log';

async function findFreePorts(): Promise<Ports> {
  // Below the range from which the system assigns ports to outgoing connections.
  const ports = getPorts(randomInt(20_000, 30_000));
  return (await findPortInUse(ports)) === undefined ? ports : findFreePorts();
}

async function createSettings(): Promise<Settings> {
  const ports = await findFreePorts();
  const databaseUrl = new URL(readSettings().databaseUrl);
  databaseUrl.pathname += `_e2e_${ports.preview}`;
  return { databaseUrl: databaseUrl.href, host: 'localhost', ports };
}

async function waitUntilServing(url: string): Promise<void> {
  await expect(async () => expect((await fetch(url)).status).toBe(200), `${url} answers; see ${LOG_PATH}`).toPass({
    timeout: 120_000,
  });
}

/** Starts an installation with its own database and ports, unless E2E_PORT names a running `npm run dev`. */
export default async function startInstallation({ metadata }: FullConfig) {
  if (process.env.E2E_PORT) {
    return undefined;
  }
  const settings = await createSettings();
  process.env.E2E_PORT = String(settings.ports.preview);
  process.env.E2E_PREVIEW_PATH = '/';

  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web']);
  const demoCommands = metadata.shouldSeedDemo ? (['seed'] as const) : [];
  if (!runDatabaseCommands(settings, ['drop', 'migrate', 'load-addresses', ...demoCommands])) {
    throw new Error('Cannot create the test database on the server that DATABASE_URL names.');
  }

  const previewCommand = {
    name: 'preview',
    command: `${PYTHON_PATH} -m http.server ${settings.ports.preview} --bind 127.0.0.1 --directory dev/dist`,
  };
  mkdirSync('test-results', { recursive: true });
  const { commands, result } = concurrently([...getServerCommands(settings, { shouldReload: false }), previewCommand], {
    outputStream: createWriteStream(LOG_PATH),
  });
  const allExited = Promise.allSettled([result]);

  async function stopInstallation() {
    commands.forEach((command) => command.kill('SIGKILL'));
    await allExited;
    runDatabaseCommands(settings, ['drop']);
  }

  const urls = getInstallationUrls();
  try {
    await Promise.all([urls.preview, `${urls.api}/ready`, `${urls.tools}/health`].map(waitUntilServing));
  } catch (error) {
    await stopInstallation();
    throw error;
  }
  return stopInstallation;
}
