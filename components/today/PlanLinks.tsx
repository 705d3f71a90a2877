import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconBadge } from '~/components/common/IconBadge';
import { SectionHeader } from '~/components/common/SectionHeader';

const LINKS = [
  { titleKey: 'habits.title', icon: Repeat, tone: 'success', href: '/habits' },
  { titleKey: 'planner.routines.title', icon: Sunrise, tone: 'warning', href: '/planner/routines' },
  { titleKey: 'goals.title', icon: Target, tone: 'info', href: '/goals' },
] as const;

export function PlanLinks() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('today.plan.title')} />
      <View className="flex-row flex-wrap gap-2.5">
        {LINKS.map(({ titleKey, icon, tone, href }) => (
          <Card
            key={href}
            onPress={() => router.navigate(href)}
            className="min-w-[30%] grow items-center gap-2"
          >
            <IconBadge icon={icon} tone={tone} />
            <AppText variant="compact" font="medium" className="-mx-2">
              {t(titleKey)}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}
