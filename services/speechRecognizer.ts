import { attempt } from 'es-toolkit/util/attempt';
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

interface RecognitionListener {
  /** Receives everything recognised since the start. */
  onTranscript(transcript: string): void;
  onEnd(outcome: 'finished' | 'failed'): void;
}

/** Speech recognition that never sends audio off the device. */
export interface SpeechRecognizer {
  isAvailable(): Promise<boolean>;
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

/** iOS needs an exact match, and another locale could send the audio to Apple. */
async function isDeviceLocaleSupported(): Promise<boolean> {
  const { locales } = await recognizer.getSupportedLocales({});
  return locales.includes(getLanguageTag());
}

/** The library leaves its iOS audio session active, which keeps other apps' audio paused. */
function releaseAudioSessionOnEnd(): void {
  const subscription = recognizer.addListener('end', () => {
    subscription.remove();
    // The call throws while other audio of this app, such as a timer's bell, is playing.
    attempt(() => recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }));
  });
}

export function createSpeechRecognizer(platform: {
  OS: string;
  Version: string | number;
}): SpeechRecognizer {
  const canEnforceOnDevice =
    platform.OS !== 'android' || Number(platform.Version) >= MIN_ANDROID_API_LEVEL;

  return {
    async isAvailable() {
      if (!canEnforceOnDevice || !recognizer.supportsOnDeviceRecognition()) return false;
      return platform.OS !== 'ios' || isDeviceLocaleSupported();
    },
    // The speech recognition permission of iOS is needed only for recognition on Apple's servers.
    requestPermission: async () => (await recognizer.requestMicrophonePermissionsAsync()).granted,
    startListening(listener) {
      if (platform.OS === 'ios') releaseAudioSessionOnEnd();
      return startListening(listener);
    },
  };
}
