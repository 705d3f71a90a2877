import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { Badge } from '~/components/common/IconBadge';
import type { RoutineSlot } from '~/domain/habits';

export const SLOT_BADGES: Record<RoutineSlot, Badge> = {
  morning: { icon: Sunrise, tone: 'warning' },
  afternoon: { icon: Sun, tone: 'info' },
  evening: { icon: Moon, tone: 'primary' },
  any: { icon: Clock, tone: 'success' },
};
