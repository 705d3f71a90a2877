import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconBadge } from '~/components/common/IconBadge';
import { SectionHeader } from '~/components/common/SectionHeader';
import { describeTool } from '~/components/tools/toolLinks';

const TOOL_IDS = ['habits', 'routines', 'goals'] as const;

export function PlanLinks() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('today.plan.title')} />
      <View className="flex-row flex-wrap gap-2.5">
        {TOOL_IDS.map((toolId) => describeTool({ toolId })).map(({ title, icon, tone, href }) => (
          <Card
            key={href}
            onPress={() => router.navigate(href)}
            className="min-w-[30%] grow items-center gap-2"
          >
            <IconBadge icon={icon} tone={tone} />
            <AppText variant="compact" font="medium" className="-mx-2">
              {title}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}
