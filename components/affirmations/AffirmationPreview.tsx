import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Mascot } from '~/components/common/Mascot';

import { AffirmationBackground } from './AffirmationBackground';

/** A draft as a card. It repeats the text field, so screen readers skip it. */
export function AffirmationPreview({ text }: { text: string }) {
  return (
    <View
      aria-hidden
      className="grow items-center justify-center gap-2 overflow-hidden rounded-3xl p-7"
    >
      <AffirmationBackground theme="custom" />
      <Mascot expression="resting" size={72} />
      <AppText variant="heading" font="serif" color="onMood" className="w-full text-center">
        {text}
      </AppText>
    </View>
  );
}
