import { t } from 'i18next';

import { joinDetails } from '~/components/planner/joinDetails';
import type { Goal } from '~/domain/goals';
import { formatDate } from '~/utils/dateFormats';
import type { LocalDate } from '~/utils/dates';

export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate === today) return t('goals.dueToday');
  const isCurrentYear = dueDate.startsWith(today.slice(0, 4));
  const date = formatDate(dueDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  return t(dueDate < today ? 'goals.overdue' : 'goals.due', { date });
}

export function formatGoalSummary({ status, dueDate, milestones }: Goal, today: LocalDate): string {
  const doneCount = milestones.filter(({ done }) => done).length;
  return joinDetails(
    status === 'active' ? dueDate && formatDueDate(dueDate, today) : t(`goals.statuses.${status}`),
    milestones.length > 0 && t('goals.milestones.count', { doneCount, count: milestones.length }),
  );
}
