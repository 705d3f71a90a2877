import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';

import { HABIT_BADGES } from '~/components/habits/habitBadges';
import { HEALTH_METRICS } from '~/components/health/healthMetrics';
import type { Tone } from '~/constants/theme';
import type { Patterns } from '~/domain/patterns';
import type { Comparison, SampleSummary } from '~/domain/patternsComparison';
import type { PatternReport } from '~/hooks/usePatterns';
import { formatWeekday } from '~/utils/dateFormats';
import { listWeekdays } from '~/utils/deviceLocale';

/** The content of one card. */
export interface PatternTopic {
  id: string;
  kind: 'weekdays' | 'dayPeriods' | 'habit' | 'health';
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  bars: { label: string; sample: SampleSummary }[];
  comparisons: (Comparison & { formatFinding(direction: string): string })[];
}

function describeWeekdays(patterns: Patterns): PatternTopic {
  const weekdays = listWeekdays()
    .flatMap((weekday) => patterns.weekdays[weekday] ?? [])
    .map((comparison) => ({ comparison, name: formatWeekday(comparison.weekday, 'weekdayLong') }));
  return {
    id: 'weekdays',
    kind: 'weekdays',
    icon: CalendarDays,
    tone: 'primary',
    title: t('patterns.weekdays.title'),
    bars: weekdays.map(({ comparison, name }) => ({ label: name, sample: comparison.group })),
    comparisons: weekdays.map(({ comparison, name }) => ({
      ...comparison,
      formatFinding: (direction) => t('patterns.weekdays.finding', { direction, name }),
    })),
  };
}

function describeDayPeriods({ dayPeriods }: Patterns): PatternTopic {
  return {
    id: 'dayPeriods',
    kind: 'dayPeriods',
    icon: Clock,
    tone: 'warning',
    title: t('patterns.dayPeriods.title'),
    bars: dayPeriods.map(({ dayPeriod, group }) => ({
      label: t(`patterns.dayPeriods.${dayPeriod}.label`),
      sample: group,
    })),
    comparisons: dayPeriods.map((comparison) => ({
      ...comparison,
      formatFinding: (direction) =>
        t(`patterns.dayPeriods.${comparison.dayPeriod}.finding`, { direction }),
    })),
  };
}

function describeHabits({ patterns, habits }: PatternReport): PatternTopic[] {
  return patterns.habits.flatMap((comparison): PatternTopic | [] => {
    const habit = habits.find(({ id }) => id === comparison.habitId);
    if (!habit) return [];
    const { id, title } = habit;
    const key = `patterns.habits.${habit.direction}` as const;
    return {
      ...HABIT_BADGES[habit.icon],
      id,
      kind: 'habit',
      title,
      bars: [
        { label: t(`${key}.group`), sample: comparison.group },
        { label: t(`${key}.rest`), sample: comparison.rest },
      ],
      comparisons: [
        { ...comparison, formatFinding: (direction) => t(`${key}.finding`, { direction, title }) },
      ],
    };
  });
}

function describeHealthTotals({ sleep, steps }: Patterns): PatternTopic[] {
  return HEALTH_METRICS.flatMap(({ metric, icon, tone, formatValue }): PatternTopic | [] => {
    if (metric !== 'sleepMinutes' && metric !== 'steps') return [];
    const comparison = metric === 'steps' ? steps : sleep;
    const { threshold, group, rest } = comparison;
    const value = threshold === undefined ? undefined : formatValue(Math.ceil(threshold));
    return {
      id: metric,
      kind: 'health',
      icon,
      tone,
      title: t(`health.metrics.${metric}`),
      subtitle: value && t('patterns.health.threshold', { value }),
      bars: [
        { label: t('patterns.health.group'), sample: group },
        { label: t('patterns.health.rest'), sample: rest },
      ],
      comparisons: [
        {
          ...comparison,
          formatFinding: (direction) => t(`patterns.health.${metric}`, { direction }),
        },
      ],
    };
  });
}

export function listPatternTopics(report: PatternReport): PatternTopic[] {
  return [
    describeWeekdays(report.patterns),
    describeDayPeriods(report.patterns),
    ...describeHabits(report),
    ...(report.hasHealthTotals ? describeHealthTotals(report.patterns) : []),
  ];
}
