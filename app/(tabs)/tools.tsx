import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeadAction } from '~/components/common/LeadAction';
import { ListGroup } from '~/components/common/ListGroup';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { describeTool } from '~/components/tools/toolLinks';
import { ToolRow } from '~/components/tools/ToolRow';
import { ToolTile } from '~/components/tools/ToolTile';
import { useToolStatuses } from '~/hooks/useToolStatuses';

export default function ToolsRoute() {
  const { t } = useTranslation();
  const statuses = useToolStatuses();
  const breathing = describeTool({ toolId: 'breathing' });

  return (
    <Screen title={t('common.tabs.tools')} exit="none">
      <LeadAction
        title={breathing.title}
        subtitle={breathing.subtitle}
        onPress={() => router.navigate(breathing.href)}
      />

      <SectionHeader title={t('tools.sections.steady')} />
      <View className="flex-row flex-wrap gap-2.5">
        <ToolTile toolId="grounding" />
        <ToolTile toolId="meditation" status={statuses.meditation} />
        <ToolTile toolId="focus" status={statuses.focus} />
        <ToolTile toolId="affirmations" />
      </View>

      <SectionHeader title={t('tools.sections.reflect')} />
      <ListGroup>
        <ToolRow toolId="journal" status={statuses.journal} />
        <ToolRow toolId="assessments" />
        <ToolRow toolId="habits" status={statuses.habits} />
        <ToolRow toolId="goals" status={statuses.goals} />
        <ToolRow toolId="lifeMap" />
        <ToolRow toolId="routines" />
      </ListGroup>

      <SectionHeader title={t('tools.sections.explore')} />
      <ListGroup>
        <ToolRow toolId="library" />
        <ToolRow toolId="games" />
      </ListGroup>

      <SectionHeader title={t('tools.sections.support')} />
      <ListGroup>
        <ToolRow toolId="safetyPlan" />
        <ToolRow toolId="resources" />
        <ToolRow toolId="together" />
      </ListGroup>
    </Screen>
  );
}
