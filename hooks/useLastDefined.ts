import { useState } from 'react';

/**
 * Returns `value`, or its last defined value while it is undefined. It keeps a record on screen
 * after its removal from a store. `value` must keep its identity between renders.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
