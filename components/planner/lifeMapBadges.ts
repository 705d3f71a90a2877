import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Palette from 'lucide-react-native/icons/palette';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Badge } from '~/components/common/IconBadge';
import type { LifeArea, LifeItem } from '~/domain/planner';

export const LIFE_AREA_BADGES: Record<LifeArea, Badge> = {
  health: { icon: HeartPulse, tone: 'success' },
  relationships: { icon: UsersRound, tone: 'warning' },
  work: { icon: Briefcase, tone: 'info' },
  growth: { icon: Sprout, tone: 'primary' },
  home: { icon: House, tone: 'warning' },
  money: { icon: Wallet, tone: 'success' },
  leisure: { icon: Palette, tone: 'primary' },
  meaning: { icon: Compass, tone: 'info' },
};

export const LIFE_ITEM_ICONS: Record<LifeItem['kind'], LucideIcon> = {
  dream: Star,
  priority: Flag,
};
