import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';

import type { Badge } from '~/components/common/IconBadge';
import type { SafetyPlanSection } from '~/domain/safetyPlan';

export const SECTION_BADGES: Record<SafetyPlanSection, Badge> = {
  warningSigns: { icon: CloudRain, tone: 'warning' },
  soloCoping: { icon: Coffee, tone: 'success' },
  distractions: { icon: MapPin, tone: 'info' },
  supporters: { icon: Users, tone: 'primary' },
  professionals: { icon: Stethoscope, tone: 'info' },
  surroundings: { icon: House, tone: 'success' },
  reasons: { icon: Heart, tone: 'primary' },
};
