import type { ColorName } from '~/constants/theme';
import type { HabitDayStatus } from '~/domain/habitDays';

export const DAY_STATUS_COLORS: Record<HabitDayStatus, { fill: ColorName; text: ColorName }> = {
  done: { fill: 'primary', text: 'onPrimary' },
  missed: { fill: 'primaryTint', text: 'textMuted' },
  lapsed: { fill: 'warningTint', text: 'warning' },
  pending: { fill: 'surface', text: 'accent' },
  paused: { fill: 'successTint', text: 'success' },
  unscheduled: { fill: 'surface', text: 'textMuted' },
  uncounted: { fill: 'primaryContainer', text: 'text' },
};
