import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '~/context/ServicesContext';

import { useAppStateChange } from './useAppStateChange';
import { useAsyncAction } from './useAsyncAction';

export type DictationStatus = 'idle' | 'listening' | 'denied' | 'failed';

/** Appends speech to `text`. Listening ends when the screen or the app leaves the foreground. */
export function useDictation(text: string, onChangeText: (text: string) => void) {
  const { speechRecognizer } = useServices();
  const isFocused = useIsFocused();
  const [isAvailable, setIsAvailable] = useState(false);
  const [status, setStatus] = useState<DictationStatus>('idle');
  const stopDictation = () => setStatus('idle');

  useEffect(() => {
    speechRecognizer.isAvailable().then(setIsAvailable, noop);
  }, [speechRecognizer]);

  if (!isFocused && status === 'listening') stopDictation();
  useAppStateChange((state) => {
    if (state === 'background') stopDictation();
  });

  const getText = useEffectEvent(() => text);
  const changeText = useEffectEvent(onChangeText);

  useEffect(() => {
    if (status !== 'listening') return;
    const prefix = getText().replace(/\S$/, '$& ');
    return speechRecognizer.startListening({
      onTranscript: (transcript) => changeText(prefix + transcript),
      onEnd: (outcome) => setStatus(outcome === 'failed' ? 'failed' : 'idle'),
    });
  }, [speechRecognizer, status]);

  const { run: startDictation } = useAsyncAction(
    async () => {
      Keyboard.dismiss();
      setStatus((await speechRecognizer.requestPermission()) ? 'listening' : 'denied');
    },
    () => setStatus('failed'),
  );

  return { isAvailable, status, startDictation, stopDictation };
}
