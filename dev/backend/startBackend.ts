import { COLLECTION_IDS } from '../../functions/src/contracts/collections';
import { EMULATOR_PORTS, LOOPBACK_HOST } from './addresses';
import { adminAuth, adminFirestore } from './adminSdk';
import { callFunction } from './emulatorClient';
import { startEmulators } from './emulators';
import { startFakeAiServer } from './fakes/aiServer';
import { startFakeEmailServer, startFakeSmsServer } from './fakes/codeServers';
import { FAKE_HTTP_PORTS } from './fakes/ports';
import { createFunctionsEnvironment, writeLocalSecrets } from './functionsEnvironment';
import { TEST_LOGINS } from './testLogins';

async function seedTestLogins(): Promise<void> {
  for (const { displayName, email, password } of TEST_LOGINS) {
    // A code sign-in would revoke the password of an unverified address.
    const { uid } = await adminAuth.createUser({ email, password, emailVerified: true });
    await adminFirestore.collection(COLLECTION_IDS.users).doc(uid).set({ displayName });
  }
}

/** Starts every server that the dev entry connects to, and prints the addresses and test logins. */
export async function startBackend({ isLanEnabled }: { isLanEnabled: boolean }): Promise<void> {
  const functionsEnvironment = createFunctionsEnvironment();
  await Promise.all([
    startFakeAiServer(FAKE_HTTP_PORTS.ai),
    startFakeEmailServer(),
    startFakeSmsServer(),
  ]);
  writeLocalSecrets(functionsEnvironment);

  await startEmulators({ isLanEnabled, functionsEnvironment });
  const [{ aiProviderName }] = await Promise.all([
    callFunction('getConfiguration', {}),
    seedTestLogins(),
  ]);

  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    console.log(`  ${name} emulator: http://${LOOPBACK_HOST}:${port}`);
  }
  console.log(`  AI provider: ${aiProviderName ?? 'none (an AI_ variable is invalid)'}`);
  for (const { displayName, email, password } of TEST_LOGINS) {
    console.log(`  ${displayName}: ${email}, password ${password}`);
  }
  console.log('  E-mail and SMS sign-in codes are printed here.');
}
