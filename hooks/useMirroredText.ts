import { useState } from 'react';

/**
 * Mirrors the `value` of a text input in local state. A portal passes props on one commit late, and
 * React Native would reset the native text on each keystroke in between.
 */
export function useMirroredText(value: string, onChangeText?: (text: string) => void) {
  const [mirror, setMirror] = useState({ value, text: value });
  if (mirror.value !== value) setMirror({ value, text: value });

  return {
    value: mirror.text,
    onChangeText(text: string) {
      setMirror({ value, text });
      onChangeText?.(text);
    },
  };
}
