import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastTone } from '~/utils/toast';

import { InlineNotice } from './InlineNotice';

const ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };

function Toast({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const tone = message.type as ToastTone;

  // The top padding equals the header height, so a toast never covers "Get help now".
  return (
    <View className="pointer-events-none px-5 pt-16" style={{ marginTop: insets.top }}>
      <View className="rounded-[17px] border border-outline">
        <InlineNotice tone={tone} icon={ICONS[tone]} message={message.message} />
      </View>
    </View>
  );
}

/** Renders the messages passed to `showToast`. */
export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  return <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={Toast} />;
}
