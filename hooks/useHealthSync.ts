import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { useServices } from '~/context/ServicesContext';
import type { HealthSource } from '~/services/healthSource';
import { healthSettingsStore, saveHealthTotals } from '~/stores/health';
import { getRangeStartDate, type LocalDate } from '~/utils/dates';

import { useSingleton } from './useCollection';
import { useForegroundCount } from './useForegroundCount';
import { useToday } from './useToday';

/** Health Connect gives no access to data from more than 30 days before the first grant. */
const SYNC_DAY_COUNT = 30;

export function readRecentHealthTotals(source: HealthSource, today: LocalDate) {
  return source.readDailyTotals(getRangeStartDate(today, SYNC_DAY_COUNT), today);
}

/** While health summaries are on, refreshes the totals on start and on each foreground. */
export function useHealthSync(): void {
  const { healthSource } = useServices();
  const { isEnabled } = useSingleton(healthSettingsStore);
  const today = useToday();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;

    async function syncTotals() {
      const dailyTotals = await readRecentHealthTotals(healthSource, today);
      if (!isCurrent) return;
      // No data counts as revoked access. The stored totals stay until the user deletes them.
      if (dailyTotals.length === 0) await healthSettingsStore.updateValue({ isEnabled: false });
      else await saveHealthTotals(dailyTotals);
    }

    // A read fails while the phone is locked, and is retried on the next foreground.
    syncTotals().catch(noop);
    return () => {
      isCurrent = false;
    };
  }, [healthSource, isEnabled, today, foregroundCount]);
}
