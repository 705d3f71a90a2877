import { t } from 'i18next';

import type { Goal } from '~/domain/goals';
import { formatDayAndMonth } from '~/utils/dateFormats';
import type { LocalDate } from '~/utils/dates';
import { joinDetails } from '~/utils/text';

export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate === today) return t('goals.dueToday');
  const date = formatDayAndMonth(dueDate, today);
  return t(dueDate < today ? 'goals.overdue' : 'goals.due', { date });
}

export function formatGoalSummary({ status, dueDate, milestones }: Goal, today: LocalDate): string {
  const doneCount = milestones.filter(({ done }) => done).length;
  return joinDetails(
    status === 'active' ? dueDate && formatDueDate(dueDate, today) : t(`goals.statuses.${status}`),
    milestones.length > 0 && t('goals.milestones.count', { doneCount, count: milestones.length }),
  );
}
