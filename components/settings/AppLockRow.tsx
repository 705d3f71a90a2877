import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Mascot } from '~/components/common/Mascot';
import { Sheet } from '~/components/common/Sheet';
import { SwitchRow } from '~/components/common/SwitchRow';
import { useServices } from '~/context/ServicesContext';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { appLockStore, isAppLockEnabled } from '~/stores/appLock';
import { showToast } from '~/utils/toast';

export function AppLockRow() {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const isEnabled = useStore(appLockStore.store, isAppLockEnabled);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);
  const closeSheet = () => setIsPasscodeMissing(false);

  const change = useAsyncAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) return appLockStore.updateValue({ isEnabled: false });

    const result = await deviceLock.authenticate(t('lock.enablePrompt'));
    if (result === 'authenticated') await appLockStore.updateValue({ isEnabled: true });
    if (result === 'failed') showToast(t('lock.enableFailed'), 'info');
    setIsPasscodeMissing(result === 'noPasscode');
  });

  return (
    <>
      <SwitchRow
        icon={Lock}
        title={t('lock.row')}
        subtitle={isEnabled ? t('lock.rowHint') : undefined}
        isOn={isEnabled}
        onChange={change.run}
      />
      <Sheet
        isOpen={isPasscodeMissing}
        title={t('lock.needsPasscode.title')}
        illustration={<Mascot expression="resting" size={96} />}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <AppText color="textMuted" className="text-center">
          {t('lock.needsPasscode.message')}
        </AppText>
      </Sheet>
    </>
  );
}
