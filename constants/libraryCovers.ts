import { MOOD_COLORS } from './theme';

/** The same in both colour schemes, under `onMood` icons. */
export const COVER_PALETTES = {
  indigo: { background: MOOD_COLORS[1], circle: '#8C93E0' },
  blue: { background: MOOD_COLORS[2], circle: '#8DB8EE' },
  lavender: { background: MOOD_COLORS[3], circle: '#CCC4F6' },
  green: { background: MOOD_COLORS[4], circle: '#8EDAAE' },
  yellow: { background: MOOD_COLORS[5], circle: '#FFD166' },
};

export const LARGE_COVER_BACKGROUND = '#FFFFFF';

export type CoverPaletteName = keyof typeof COVER_PALETTES;
