import { router } from 'expo-router';
import { createContext } from 'react';

/** The action of "Get help now". InlineHelpHost replaces it where the navigator is unavailable. */
export const HelpContext = createContext(() => router.navigate('/crisis'));
