import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';

import type { Tone } from '~/constants/theme';
import type { HealthMetric } from '~/domain/health';
import { formatNumber } from '~/utils/deviceLocale';

const MINUTES_PER_HOUR = 60;
/** Apple Health divides -1 to 1 into seven equal bands, and the middle one is neutral. */
const NEUTRAL_VALENCE_LIMIT = 1 / 7;

interface MetricPresentation {
  metric: HealthMetric;
  icon: LucideIcon;
  tone: Tone;
  formatValue(value: number): string;
}

function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours > 0
    ? t('health.hoursAndMinutes', { hours, minutes })
    : t('health.minutes', { minutes });
}

function formatSteps(stepCount: number): string {
  return formatNumber(stepCount);
}

function formatValence(valence: number): string {
  if (Math.abs(valence) <= NEUTRAL_VALENCE_LIMIT) return t('health.valence.neutral');
  return t(valence > 0 ? 'health.valence.pleasant' : 'health.valence.unpleasant');
}

export const HEALTH_METRICS: MetricPresentation[] = [
  { metric: 'sleepMinutes', icon: Moon, tone: 'primary', formatValue: formatMinutes },
  { metric: 'steps', icon: Footprints, tone: 'success', formatValue: formatSteps },
  { metric: 'workoutMinutes', icon: Dumbbell, tone: 'warning', formatValue: formatMinutes },
  { metric: 'mindfulMinutes', icon: Leaf, tone: 'info', formatValue: formatMinutes },
  { metric: 'stateOfMindValence', icon: Smile, tone: 'primary', formatValue: formatValence },
];
