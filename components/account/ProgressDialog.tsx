import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Overlay } from '~/components/common/Overlay';

/** A spinner with Cancel, over the screen whose request is pending. */
export function ProgressDialog({ isOpen, onCancel }: { isOpen: boolean; onCancel(): void }) {
  const { t } = useTranslation();
  const title = t('account.signIn.pending');

  return (
    <Overlay isOpen={isOpen} title={title} onClose={onCancel}>
      <View className="mx-12 my-auto gap-4 rounded-3xl bg-surface p-5 pt-8">
        <ActivityIndicator aria-label={t('common.loading')} size={36} />
        <AppText variant="section" className="text-center">
          {title}
        </AppText>
        <Button label={t('common.cancel')} variant="outlined" onPress={onCancel} />
      </View>
      <View className="h-16" />
    </Overlay>
  );
}
