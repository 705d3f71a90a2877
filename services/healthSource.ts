import type { HealthTotals } from '~/domain/health';
import type { LocalDate } from '~/utils/dates';

/** Read-only access to the device's health store. Samples never leave an implementation. */
export interface HealthSource {
  provider: 'healthKit' | 'healthConnect';
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. It has no result, because iOS does not reveal a denied read. */
  requestAccess(): Promise<void>;
  /** Returns the dates in the inclusive range that have data. Without access, there are none. */
  readDailyTotals(startDate: LocalDate, endDate: LocalDate): Promise<HealthTotals[]>;
}
