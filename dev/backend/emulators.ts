import { once } from 'node:events';
import { createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../firebase.json';
import {
  findExecutable,
  PROJECT_DIRECTORY,
  startProcess,
  waitForSuccess,
} from '../scripts/childProcesses';
import { EMULATOR_PORTS, PROJECT_ID } from './addresses';
import { METADATA_ENVIRONMENT } from './metadataEnvironment';

const LOG_FILE_NAME = 'emulators.log';
const LAN_CONFIG_FILE_NAME = 'firebase.lan.json';

const PREREQUISITES = [
  { executable: 'java', installInstruction: 'Install Java 17 or later.' },
  { executable: 'firebase', installInstruction: 'Run "npm install --global firebase-tools@14".' },
];

const EMULATOR_ENVIRONMENT = {
  ...METADATA_ENVIRONMENT,
  // The default is one worker process for each concurrent request, without a limit.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  // The CLI's update checks delay start-up by 10 s when offline.
  npm_config_offline: 'true',
  NO_UPDATE_NOTIFIER: '1',
};

function assertPrerequisites(): void {
  for (const { executable, installInstruction } of PREREQUISITES) {
    if (!findExecutable(executable))
      throw new Error(`"${executable}" is not on PATH. ${installInstruction}`);
  }
}

/** Writes a copy of firebase.json that binds the app-facing emulators to every interface. */
function writeLanConfig(): string {
  const emulators = structuredClone(firebaseConfig.emulators);
  for (const emulator of [emulators.auth, emulators.firestore, emulators.functions]) {
    emulator.host = '0.0.0.0';
  }
  writeFileSync(
    path.join(PROJECT_DIRECTORY, LAN_CONFIG_FILE_NAME),
    JSON.stringify({ ...firebaseConfig, emulators }),
  );
  return LAN_CONFIG_FILE_NAME;
}

interface EmulatorOptions {
  isLanEnabled: boolean;
  /** Configuration variables that the function workers inherit. */
  functionsEnvironment: Record<string, string>;
}

/** Builds the functions, starts the emulators, and resolves when they accept requests. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  assertPrerequisites();
  console.log('Starting the Firebase emulators (about 30 s)...');
  await waitForSuccess(startProcess('npm', ['run', 'build', '--silent', '-w', 'functions']));

  const configFileName = options.isLanEnabled ? writeLanConfig() : 'firebase.json';
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      `--only=${Object.keys(EMULATOR_PORTS).join(',')}`,
      `--project=${PROJECT_ID}`,
      `--config=${configFileName}`,
    ],
    {
      env: { ...EMULATOR_ENVIRONMENT, ...options.functionsEnvironment },
      stdio: ['ignore', 'pipe', 'inherit'],
      // A separate process group keeps Ctrl+C from arriving twice: after a second SIGINT the CLI
      // exits without stopping the Firestore emulator.
      detached: true,
    },
  );
  const { stdout } = emulators;
  if (!stdout) throw new Error('stdout of the firebase process is not a pipe');
  stdout.pipe(createWriteStream(path.join(PROJECT_DIRECTORY, LOG_FILE_NAME)));

  await new Promise<void>((resolve, reject) => {
    createInterface(stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      // The Auth emulator prints verification and password reset links in place of sending them.
      if (line.includes('/emulator/action')) console.log(line);
    });
    once(emulators, 'exit').then(
      () => reject(new Error(`The Firebase emulators exited. See ${LOG_FILE_NAME}.`)),
      reject,
    );
  });
}
