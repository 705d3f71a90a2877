import Anchor from 'lucide-react-native/icons/anchor';
import Bird from 'lucide-react-native/icons/bird';
import Coffee from 'lucide-react-native/icons/coffee';
import Fish from 'lucide-react-native/icons/fish';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Umbrella from 'lucide-react-native/icons/umbrella';

import { MOOD_COLORS } from '~/constants/theme';

/** Each symbol has its own icon, so no game depends on colour. */
export const GAME_SYMBOLS = {
  moon: { icon: Moon, color: MOOD_COLORS[1] },
  umbrella: { icon: Umbrella, color: MOOD_COLORS[2] },
  leaf: { icon: Leaf, color: MOOD_COLORS[4] },
  sun: { icon: Sun, color: MOOD_COLORS[5] },
  anchor: { icon: Anchor, color: MOOD_COLORS[2] },
  bird: { icon: Bird, color: MOOD_COLORS[4] },
  cup: { icon: Coffee, color: MOOD_COLORS[3] },
  fish: { icon: Fish, color: MOOD_COLORS[2] },
  flower: { icon: Flower2, color: MOOD_COLORS[4] },
  heart: { icon: Heart, color: MOOD_COLORS[1] },
  music: { icon: Music, color: MOOD_COLORS[3] },
  star: { icon: Star, color: MOOD_COLORS[5] },
};

export type GameSymbol = keyof typeof GAME_SYMBOLS;

export const GAME_SYMBOL_NAMES = Object.keys(GAME_SYMBOLS) as GameSymbol[];
