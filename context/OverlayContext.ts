import { noop } from 'es-toolkit/function/noop';
import { createContext } from 'react';

/** Tells the nearest OverlayHost that an overlay is open. Returns a function that reverts it. */
export const OverlayContext = createContext<() => () => void>(() => noop);
