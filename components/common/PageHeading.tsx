import { View } from 'react-native';

import { AppText } from './AppText';

/** The question or statement that opens a page. */
export function PageHeading({ title, message }: { title: string; message?: string }) {
  return (
    <View className="mb-1.5 gap-1.5">
      <AppText role="heading" variant="question">
        {title}
      </AppText>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
    </View>
  );
}
