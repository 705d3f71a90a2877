import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { createSpeechRecognizer } from './speechRecognizer';

const mockListeners = {};

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    addListener(eventName, listener) {
      mockListeners[eventName] = listener;
      return { remove: () => delete mockListeners[eventName] };
    },
  },
}));

const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
const startListening = () => createSpeechRecognizer({ OS: 'ios' }).startListening(listener);

it.each([
  ['ios', '18.0', true, true],
  ['ios', '18.0', false, false],
  ['android', 33, true, true],
  ['android', 32, true, false],
])(
  'on %s %s with on-device support %s, availability is %s',
  (OS, Version, isSupported, expected) => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(isSupported);

    expect(createSpeechRecognizer({ OS, Version }).isAvailable()).toBe(expected);
  },
);

it('requires on-device recognition in the device locale', () => {
  startListening();

  expect(nativeModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'en-US', requiresOnDeviceRecognition: true }),
  );
});

it('appends a partial result to the final ones', () => {
  startListening();

  mockListeners.result({ isFinal: false, results: [{ transcript: 'Hel' }] });
  mockListeners.result({ isFinal: true, results: [{ transcript: 'Hello.' }] });
  mockListeners.result({ isFinal: false, results: [{ transcript: ' I feel' }] });

  expect(listener.onTranscript).toHaveBeenLastCalledWith('Hello. I feel');
});

it.each([
  ['no-speech', 'finished'],
  ['language-not-supported', 'failed'],
])('reports an end after the error %s as %s', (error, expectedOutcome) => {
  startListening();

  mockListeners.error({ error });
  mockListeners.end();

  expect(listener.onEnd).toHaveBeenLastCalledWith(expectedOutcome);
});

it('releases the microphone and its listeners when stopped', () => {
  const stopListening = startListening();

  stopListening();

  expect(nativeModule.abort).toHaveBeenCalled();
  expect(mockListeners).toEqual({});
});
