import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import { getLanguageTag } from '~/utils/deviceLocale';

/** Below this API level, Android treats `requiresOnDeviceRecognition` as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const NORMAL_END_CODES: readonly ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'interrupted',
  'no-speech',
  'speech-timeout',
];

export interface RecognitionListener {
  /** Receives everything recognised since the start. */
  onTranscript(transcript: string): void;
  onEnd(outcome: 'finished' | 'failed'): void;
}

/** Speech recognition that never sends audio off the device. */
export interface SpeechRecognizer {
  isAvailable(): boolean;
  requestPermission(): Promise<boolean>;
  /** Returns a function that releases the microphone and removes `listener`. */
  startListening(listener: RecognitionListener): () => void;
}

function startListening({ onTranscript, onEnd }: RecognitionListener): () => void {
  const finalSegments: string[] = [];
  let hasFailed = false;

  const subscriptions = [
    // A continuous session restarts its transcript after each final result.
    recognizer.addListener('result', ({ results, isFinal }) => {
      const segment = results[0]?.transcript.trim();
      if (!segment) return;
      onTranscript([...finalSegments, segment].join(' '));
      if (isFinal) finalSegments.push(segment);
    }),
    recognizer.addListener('error', ({ error }) => {
      hasFailed = !NORMAL_END_CODES.includes(error);
    }),
    recognizer.addListener('end', () => onEnd(hasFailed ? 'failed' : 'finished')),
  ];
  recognizer.start({
    // On iOS, `supportsOnDeviceRecognition` describes only the device's locale.
    lang: getLanguageTag(),
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
  });

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    recognizer.abort();
  };
}

export function createSpeechRecognizer(platform: {
  OS: string;
  Version: string | number;
}): SpeechRecognizer {
  const canEnforceOnDevice =
    platform.OS !== 'android' || Number(platform.Version) >= MIN_ANDROID_API_LEVEL;

  return {
    isAvailable: () => canEnforceOnDevice && recognizer.supportsOnDeviceRecognition(),
    // The speech recognition permission of iOS is needed only for recognition on Apple's servers.
    requestPermission: async () => (await recognizer.requestMicrophonePermissionsAsync()).granted,
    startListening,
  };
}
