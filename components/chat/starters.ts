import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

export const STARTERS = [
  { id: 'worry', icon: CloudRain, tone: 'info' },
  { id: 'step', icon: Footprints, tone: 'success' },
  { id: 'day', icon: Sun, tone: 'warning' },
  { id: 'sleep', icon: Moon, tone: 'primary' },
] as const;
