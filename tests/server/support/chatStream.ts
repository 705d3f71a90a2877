import { randomUUID } from 'node:crypto';

import { chatStreamEventSchema } from '~/functions/src/contracts/chat';

/** The default `message` is unique, so it also serves as a marker for the fake provider. */
export function createChatRequest(overrides = {}) {
  return { isConsentGranted: true, message: `Hello ${randomUUID()}`, history: [], ...overrides };
}

export function parseChatStream(body: string) {
  const events = body
    .split('\n\n')
    .filter(Boolean)
    .map((frame) => chatStreamEventSchema.parse(JSON.parse(frame.replace(/^data: /, ''))));
  const reply = events.map((event) => (event.type === 'delta' ? event.text : '')).join('');
  return { events, reply };
}
