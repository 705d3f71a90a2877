import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { SwitchRow } from '~/components/common/SwitchRow';
import { TextLink } from '~/components/common/TextLink';
import { HealthErrorSheet, type HealthErrorCode } from '~/components/health/HealthErrorSheet';
import { useServices } from '~/context/ServicesContext';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useRecords, useSingleton } from '~/hooks/useCollection';
import { readRecentHealthTotals } from '~/hooks/useHealthSync';
import { useToday } from '~/hooks/useToday';
import {
  disableHealthSummaries,
  healthSettingsStore,
  healthSummaryStore,
  saveHealthTotals,
} from '~/stores/health';
import { showToast } from '~/utils/toast';

export function HealthRow() {
  const { t } = useTranslation();
  const { healthSource } = useServices();
  const today = useToday();
  const { isEnabled } = useSingleton(healthSettingsStore);
  const hasTotals = useRecords(healthSummaryStore).length > 0;
  const [errorCode, setErrorCode] = useState<HealthErrorCode>();
  const [isConfirming, setIsConfirming] = useState(false);

  async function enableSummaries() {
    if (!(await healthSource.isAvailable())) return setErrorCode('unavailable');
    await healthSource.requestAccess();
    const dailyTotals = await readRecentHealthTotals(healthSource, today);
    if (dailyTotals.length === 0) return setErrorCode('unreadable');
    await healthSettingsStore.updateValue({ isEnabled: true });
    await saveHealthTotals(dailyTotals);
  }

  const enabling = useAsyncAction(enableSummaries, () =>
    showToast(t('health.readFailed'), 'danger'),
  );
  const disabling = useAsyncAction(
    () => disableHealthSummaries().then(() => setIsConfirming(false)),
    () => showToast(t('common.deleteFailed'), 'danger'),
  );

  return (
    <>
      <SwitchRow
        icon={HeartPulse}
        title={t('health.title')}
        isOn={isEnabled || enabling.isPending}
        isDisabled={enabling.isPending}
        onChange={(isOn) => (isOn ? enabling.run() : setIsConfirming(true))}
      />
      {/* Totals exist with the setting off after a restore, or after access is revoked. */}
      {!isEnabled && hasTotals && (
        <TextLink
          color="danger"
          label={t('health.deleteTotals')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isPending={disabling.isPending}
        title={t('health.disable.title')}
        message={t('health.disable.message')}
        confirmLabel={t('health.disable.confirm')}
        onConfirm={disabling.run}
        onClose={() => setIsConfirming(false)}
      />
      {errorCode && (
        <HealthErrorSheet errorCode={errorCode} onClose={() => setErrorCode(undefined)} />
      )}
    </>
  );
}
