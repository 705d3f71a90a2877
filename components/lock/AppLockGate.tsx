import { useEffect, useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OverlayHost } from '~/components/common/OverlayHost';
import { InlineHelpHost } from '~/components/crisis/InlineHelpHost';
import { useAppLock } from '~/hooks/useAppLock';
import type { AuthenticationResult } from '~/services/deviceLock';
import { showToast, suppressMessages } from '~/utils/toast';

import { LockScreen } from './LockScreen';

/** Hides `children` and their overlays while locked. They stay mounted, so drafts survive. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { isLocked, isContentHidden, unlockApp } = useAppLock();
  const needsPasscodeNoticeRef = useRef(false);

  useLayoutEffect(() => (isContentHidden ? suppressMessages() : undefined), [isContentHidden]);
  useEffect(() => {
    if (isContentHidden || !needsPasscodeNoticeRef.current) return;
    needsPasscodeNoticeRef.current = false;
    showToast(t('lock.passcodeRemoved'), 'info');
  }, [isContentHidden, t]);

  function handleUnlock(result: AuthenticationResult) {
    needsPasscodeNoticeRef.current = result === 'noPasscode';
    unlockApp();
  }

  return (
    <View className="flex-1 bg-background">
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hiddenContent]}
      >
        <OverlayHost>{children}</OverlayHost>
      </View>
      {isLocked && (
        <View role="dialog" aria-modal aria-label={t('lock.row')} className="absolute inset-0">
          <InlineHelpHost>
            <LockScreen onUnlock={handleUnlock} />
          </InlineHelpHost>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would unmount the native views on iOS and reload the journal editor.
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
