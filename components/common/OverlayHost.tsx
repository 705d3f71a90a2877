import { useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayContext } from '~/context/OverlayContext';

/** Renders its descendants' overlays, and hides `children` from screen readers under them. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}
