import { parseArgs } from 'node:util';

import { PREVIEW_PORT } from '../backend/addresses';
import { startBackend } from '../backend/startBackend';
import { PROJECT_DIRECTORY, runScript, startProcess, waitForSuccess } from './childProcesses';

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });

  await startBackend({ isLanEnabled: values.lan });
  console.log(`  browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`  with sample data: http://localhost:${PREVIEW_PORT}/?sample=months (or =years)`);

  const expo = startProcess(
    'expo',
    ['start', '--dev-client', values.lan ? '--lan' : '--localhost', '--port', `${PREVIEW_PORT}`],
    { cwd: `${PROJECT_DIRECTORY}/dev`, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  await waitForSuccess(expo);
});
