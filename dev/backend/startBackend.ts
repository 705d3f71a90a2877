import { EMULATOR_PORTS, LOOPBACK_HOST } from './addresses';
import { startEmulators } from './emulators';

/** Starts every server that the dev entry connects to and prints the addresses. */
export async function startBackend({ isLanEnabled }: { isLanEnabled: boolean }): Promise<void> {
  console.log('Starting the Firebase emulators (about 30 s)...');
  await startEmulators({ isLanEnabled, functionsEnvironment: {} });
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    console.log(`  ${name} emulator: http://${LOOPBACK_HOST}:${port}`);
  }
}
