// Usage: runWithBackend.ts [npm script name]...
// Starts the backend and runs the scripts in order. Without a script name it runs until stopped.
import { startBackend } from '../backend/startBackend';
import { runScript, startProcess, waitForSuccess } from './childProcesses';

runScript(async () => {
  const scriptNames = process.argv.slice(2);

  await startBackend({ isLanEnabled: false });
  if (scriptNames.length === 0) await new Promise(() => {});
  for (const scriptName of scriptNames) {
    await waitForSuccess(startProcess('npm', ['run', scriptName]));
  }
});
