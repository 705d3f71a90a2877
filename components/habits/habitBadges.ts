import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pill from 'lucide-react-native/icons/pill';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';

import type { Badge } from '~/components/common/IconBadge';
import type { Habit } from '~/domain/habits';

export const HABIT_BADGES: Record<Habit['icon'], Badge> = {
  sprout: { icon: Sprout, tone: 'success' },
  footprints: { icon: Footprints, tone: 'success' },
  book: { icon: BookOpen, tone: 'primary' },
  water: { icon: GlassWater, tone: 'info' },
  dumbbell: { icon: Dumbbell, tone: 'warning' },
  pill: { icon: Pill, tone: 'info' },
  moon: { icon: Moon, tone: 'primary' },
  heart: { icon: Heart, tone: 'warning' },
  pencil: { icon: PencilLine, tone: 'primary' },
  phone: { icon: Smartphone, tone: 'info' },
};
