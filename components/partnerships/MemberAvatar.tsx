import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';

export function MemberAvatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  // Destructuring iterates by code point, so it does not split a surrogate pair.
  const [initial = ''] = name;

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-warningTint ${isLarge ? 'h-16 w-16' : 'h-12 w-12'}`}
    >
      <AppText
        variant={isLarge ? 'title' : 'section'}
        font="semibold"
        color="warning"
        maxFontSizeMultiplier={1}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
