import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';

import { createSpeechRecognizer } from './speechRecognizer';

const mockEmitter = new EventEmitter();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(async () => ({ locales: ['en-US'] })),
    setAudioSessionActiveIOS: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    addListener(eventName, listener) {
      mockEmitter.on(eventName, listener);
      return { remove: () => mockEmitter.off(eventName, listener) };
    },
  },
}));

const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
const startListening = () => createSpeechRecognizer({ OS: 'ios' }).startListening(listener);

afterEach(() => mockEmitter.removeAllListeners());

it.each([
  ['ios', '18.0', true, true],
  ['ios', '18.0', false, false],
  ['android', 33, true, true],
  ['android', 32, true, false],
])(
  'on %s %s with on-device support %s, availability is %s',
  async (OS, Version, isSupported, expected) => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(isSupported);

    expect(await createSpeechRecognizer({ OS, Version }).isAvailable()).toBe(expected);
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

  mockEmitter.emit('result', { isFinal: false, results: [{ transcript: 'Hel' }] });
  mockEmitter.emit('result', { isFinal: true, results: [{ transcript: 'Hello.' }] });
  mockEmitter.emit('result', { isFinal: false, results: [{ transcript: ' I feel' }] });

  expect(listener.onTranscript).toHaveBeenLastCalledWith('Hello. I feel');
});

it.each([
  ['no-speech', 'finished'],
  ['language-not-supported', 'failed'],
])('reports an end after the error %s as %s', (error, expectedOutcome) => {
  startListening();

  mockEmitter.emit('error', { error });
  mockEmitter.emit('end');

  expect(listener.onEnd).toHaveBeenLastCalledWith(expectedOutcome);
});

it('releases the microphone and its listeners when stopped', () => {
  const stopListening = startListening();

  stopListening();

  expect(nativeModule.abort).toHaveBeenCalled();
  expect(mockEmitter.listenerCount('result')).toBe(0);
});

it('is unavailable on iOS when the device locale has no exact match', async () => {
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.getSupportedLocales.mockResolvedValueOnce({ locales: ['en-GB'] });

  expect(await createSpeechRecognizer({ OS: 'ios' }).isAvailable()).toBe(false);
});

it('deactivates the iOS audio session at the end', () => {
  nativeModule.setAudioSessionActiveIOS.mockClear();
  startListening();

  mockEmitter.emit('end');

  expect(nativeModule.setAudioSessionActiveIOS.mock.calls).toEqual([
    [false, { notifyOthersOnDeactivation: true }],
  ]);
});
