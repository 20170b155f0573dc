import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { Settings } from './settings';

export const PYTHON_PATH = 'server/.venv/bin/python';

/** The variables that dev/server/settings.py reads. */
function getServerEnvironment({ databaseUrl, host, ports }: Settings): Record<string, string> {
  return {
    PYTHONPATH: path.resolve('server'),
    PYTHONUNBUFFERED: '1',
    WEB_CONCURRENCY: '1',
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://${host}:${ports.api}`,
    CORS_ORIGINS: `http://localhost:${ports.preview}`,
    DEV_SMTP_PORT: String(ports.smtp),
    DEV_TOOLS_PORT: String(ports.tools),
  };
}

/** Runs dev/server/database.py, which prints its own errors, and returns whether it succeeded. */
export function runDatabaseCommands(
  settings: Settings,
  commands: ('drop' | 'migrate' | 'load-addresses' | 'seed')[],
): boolean {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.server.database', ...commands], {
    env: { ...process.env, ...getServerEnvironment(settings) },
    stdio: 'inherit',
  });
  return status === 0;
}

export function getPythonCommand(settings: Settings, name: string, moduleAndArguments: string) {
  return { name, command: `${PYTHON_PATH} -m ${moduleAndArguments}`, env: getServerEnvironment(settings) };
}

/** The API, the worker with beat, and the development tools, as commands for `concurrently`. */
export function getServerCommands(settings: Settings, { shouldReload }: { shouldReload: boolean }) {
  const bindAddress = `${settings.host === 'localhost' ? '127.0.0.1' : '0.0.0.0'}:${settings.ports.api}`;
  const gunicornOptions = `--config server/gunicorn.conf.py --bind ${bindAddress} --graceful-timeout 1 --log-level error`;
  const modulesByName = {
    api: `gunicorn ${gunicornOptions} ${shouldReload ? '--reload' : ''} dev.server.app:app`,
    worker: 'celery --quiet --app dev.server.app:celery worker --beat --pool solo --loglevel warning',
    tools: 'dev.server.tools',
  };
  return Object.entries(modulesByName).map(([name, module]) => getPythonCommand(settings, name, module));
}
