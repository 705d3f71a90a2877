import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';

export interface ManualContactProps {
  instruction: string;
  /** A phone number or a web address. */
  address: string;
}

/** Shows an address for the user to enter when the app cannot open it. */
export function ManualContact({ instruction, address }: ManualContactProps) {
  return (
    <View aria-live="assertive" className="items-center rounded-2xl bg-primaryTint p-3">
      <AppText variant="secondary" className="text-center">
        {instruction}
      </AppText>
      <AppText selectable variant="heading" font="semibold" className="max-w-full text-center">
        {address}
      </AppText>
    </View>
  );
}
