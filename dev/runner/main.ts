/** `npm run dev`: prepares the database, then runs the server's processes and Expo until Ctrl-C. */
import { existsSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { findPortInUse } from './ports';
import { getPythonCommand, getServerCommands, PYTHON_PATH, runDatabaseCommands } from './serverProcesses';
import { readSettings, type Settings } from './settings';

async function findMissingPrerequisite({ ports }: Settings): Promise<string | undefined> {
  if (!existsSync(PYTHON_PATH)) {
    return "The server's packages are not installed. Run: poetry -C server install";
  }
  const portInUse = await findPortInUse(ports);
  if (portInUse !== undefined) {
    return `Port ${portInUse} is in use. Stop its process, or set DEV_PORT to the first of four free ports.`;
  }
  return undefined;
}

function getExpoCommand({ host, ports }: Settings) {
  return {
    name: 'expo',
    command: `npx expo start --port ${ports.preview}`,
    // Expo prints its QR code and reads its shortcut keys only on a terminal.
    raw: true,
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_FOLDER: 'dev/pages',
      EXPO_PUBLIC_API_URL: `http://${host}:${ports.api}`,
      EXPO_PUBLIC_MAILBOX_URL: `http://localhost:${ports.tools}`,
    },
  };
}

/** Runs until any process exits, stops the others, and returns the exit code. */
function runProcesses(settings: Settings): Promise<number> {
  const serverOutput = new PassThrough();
  serverOutput.pipe(process.stdout);
  const { commands, result } = concurrently(
    [
      getExpoCommand(settings),
      ...getServerCommands(settings, { shouldReload: true }),
      getPythonCommand(settings, 'demo', 'dev.demo.positions'),
    ],
    { outputStream: serverOutput, killOthersOn: ['failure', 'success'], killTimeout: 5000, successCondition: 'first' },
  );
  // gunicorn and Celery print a screenful when they are stopped. On a terminal, Ctrl-C reaches only Expo.
  const muteServerOutput = () => serverOutput.unpipe().resume();
  process.once('SIGINT', muteServerOutput);
  commands[0]?.close.subscribe(muteServerOutput);
  return result.then(
    () => 0,
    () => 1,
  );
}

async function runDevelopment(): Promise<number> {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const settings = readSettings();
  const missingPrerequisite = await findMissingPrerequisite(settings);
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    return 1;
  }
  if (!runDatabaseCommands(settings, options.reset ? ['drop', 'migrate', 'seed'] : ['migrate', 'seed'])) {
    return 1;
  }

  console.log(`\nPreview  http://localhost:${settings.ports.preview}/preview.html`);
  console.log(`API      http://${settings.host}:${settings.ports.api}`);
  console.log('Phone    scan the QR code with Expo Go; sign-in codes are printed here\n');
  return runProcesses(settings);
}

runDevelopment().then((exitCode) => process.exit(exitCode));
