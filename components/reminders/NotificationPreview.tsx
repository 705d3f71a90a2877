import { LinearGradient } from 'expo-linear-gradient';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Mascot } from '~/components/common/Mascot';
import { RowContent } from '~/components/common/RowContent';
import { NIGHT_GRADIENT } from '~/constants/theme';
import type { ReminderTrigger } from '~/domain/reminders';

/** Shows `trigger` as the lock screen would. The default is the mood reminder. */
export function NotificationPreview({ trigger }: { trigger?: ReminderTrigger }) {
  const { t } = useTranslation();
  const kind = trigger?.kind ?? 'mood';

  return (
    <View accessible className="gap-3 overflow-hidden rounded-3xl px-4 py-5">
      <LinearGradient colors={NIGHT_GRADIENT} style={StyleSheet.absoluteFill} />
      <View className="absolute -right-12 -top-20 h-44 w-44 rounded-full bg-highlight" />
      <View className="flex-row items-center gap-2 px-1">
        <AppIcon icon={Lock} color="lavender" size={16} />
        <AppText variant="compact" font="medium" color="onPrimary" className="flex-1">
          {t('reminders.preview')}
        </AppText>
      </View>
      <View>
        <View className="rounded-2xl bg-surface px-3">
          <RowContent
            leading={<Mascot size={44} />}
            title={trigger?.title ?? t(`reminders.notifications.${kind}.title`)}
            subtitle={t(`reminders.notifications.${kind}.body`)}
          />
        </View>
        <View className="mx-4 h-2 rounded-b-2xl bg-highlight" />
      </View>
    </View>
  );
}
