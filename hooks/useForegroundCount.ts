import { useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/** Counts the app's returns to the foreground. As a dependency, it repeats an effect on each. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useAppStateChange((state) => {
    if (state === 'active') setForegroundCount((count) => count + 1);
  });
  return foregroundCount;
}
