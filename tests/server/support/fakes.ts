import { LOOPBACK_HOST } from '~/dev/backend/addresses';
import type { AiFault, AiRequestRecord } from '~/dev/backend/fakes/aiServer';
import type { CodeMessage } from '~/dev/backend/fakes/codeServers';
import { FAKE_HTTP_PORTS, type FakeName } from '~/dev/backend/fakes/ports';

function createInspectionUrl(fakeName: FakeName, resource: string, query: Record<string, string>) {
  return `http://${LOOPBACK_HOST}:${FAKE_HTTP_PORTS[fakeName]}/inspect/${resource}?${new URLSearchParams(query)}`;
}

async function readMessages(fakeName: FakeName, marker: string) {
  const response = await fetch(createInspectionUrl(fakeName, 'messages', { marker }));
  return response.json();
}

async function scheduleFault(fakeName: FakeName, marker: string, fault: string) {
  await fetch(createInspectionUrl(fakeName, 'faults', { marker, fault }), { method: 'POST' });
}

function selectCodeFake(recipient: string): FakeName {
  return recipient.includes('@') ? 'email' : 'sms';
}

/** Returns the requests to the AI provider that contain `marker`, oldest first. */
export function readAiRequests(marker: string): Promise<AiRequestRecord[]> {
  return readMessages('ai', marker);
}

/** Applies `fault` to the next request to the AI provider that contains `marker`. */
export function scheduleAiFault(marker: string, fault: AiFault) {
  return scheduleFault('ai', marker, fault);
}

/** Returns the messages to an e-mail address or an E.164 phone number, oldest first. */
export function readCodeMessages(recipient: string): Promise<CodeMessage[]> {
  return readMessages(selectCodeFake(recipient), recipient);
}

export async function readLatestCode(recipient: string): Promise<string> {
  const code = (await readCodeMessages(recipient)).at(-1)?.code;
  if (!code) throw new Error(`No sign-in code was sent to ${recipient}`);
  return code;
}

/** Rejects the next message to `recipient`. */
export function scheduleDeliveryFailure(recipient: string) {
  return scheduleFault(selectCodeFake(recipient), recipient, 'fail');
}
