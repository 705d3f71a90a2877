import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { GroupLabel } from '~/components/common/GroupLabel';
import { IconBadge } from '~/components/common/IconBadge';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { ToolRow } from '~/components/tools/ToolRow';

import { RESOURCE_PAGES, type ResourceId } from './resourcePages';

export function ResourceArticle({ resourceId }: { resourceId: ResourceId }) {
  const { t } = useTranslation();
  const { icon, tone, relatedToolIds } = RESOURCE_PAGES[resourceId];
  const page = t(`resources.pages.${resourceId}`, { returnObjects: true });

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} tone={tone} size={56} />
        <AppText role="heading" variant="heading" font="semibold" className="flex-1">
          {page.title}
        </AppText>
      </View>
      <AppText variant="section" font="serif">
        {page.intro}
      </AppText>
      {'urgentNotice' in page && (
        <InlineNotice
          tone="danger"
          icon={LifeBuoy}
          message={page.urgentNotice}
          action={{ label: t('resources.helpAction'), onPress: () => router.navigate('/crisis') }}
        />
      )}
      {Object.values(page.sections).map(({ heading, body }) => (
        <Card key={heading} className="gap-1">
          <AppText role="heading" variant="button" color="accent">
            {heading}
          </AppText>
          <AppText>{body}</AppText>
        </Card>
      ))}
      <GroupLabel title={t('resources.relatedTitle')} />
      <ListGroup>
        {relatedToolIds.map((toolId) => (
          <ToolRow key={toolId} toolId={toolId} />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="textMuted">
        {t('resources.disclaimer')}
      </AppText>
    </>
  );
}
