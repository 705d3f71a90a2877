import { countDaysBetween } from '../contracts/localDates.ts';
import type { CheckInStreak } from '../contracts/partnerships.ts';

/** Returns a member's streak after a check-in. A date before `streak.endDate` changes nothing. */
export function applyCheckIn(
  streak: CheckInStreak | null,
  { localDate, at }: { localDate: string; at: string },
): CheckInStreak {
  if (streak && localDate < streak.endDate) return streak;
  const isConsecutive = streak !== null && countDaysBetween(streak.endDate, localDate) <= 1;
  return {
    startDate: isConsecutive ? streak.startDate : localDate,
    endDate: localDate,
    lastCheckInAt: at,
  };
}
