import type { SpeechRecognizer } from '~/services/speechRecognizer';

const WORDS = 'This sentence stands in for dictation.'.split(' ');
const WORD_INTERVAL_MS = 250;

/** Recognises a fixed sentence, one word at a time, without using a microphone. */
export function createFakeSpeechRecognizer(): SpeechRecognizer & { isPermitted: boolean } {
  return {
    isPermitted: true,
    isAvailable: async () => true,
    async requestPermission() {
      return this.isPermitted;
    },
    startListening({ onTranscript }) {
      const timeouts = WORDS.map((_, index) =>
        setTimeout(
          () => onTranscript(WORDS.slice(0, index + 1).join(' ')),
          (index + 1) * WORD_INTERVAL_MS,
        ),
      );
      return () => timeouts.forEach(clearTimeout);
    },
  };
}
