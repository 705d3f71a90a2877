import type { TextSharer } from '~/services/textSharer';

export function createFakeTextSharer(): TextSharer & { messages: string[] } {
  const messages: string[] = [];
  return { messages, shareText: async (message) => void messages.push(message) };
}
