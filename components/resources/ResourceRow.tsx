import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';

import { RESOURCE_PAGES, type ResourceId } from './resourcePages';

export function ResourceRow({ resourceId }: { resourceId: ResourceId }) {
  const { t } = useTranslation();
  const { icon, tone } = RESOURCE_PAGES[resourceId];

  return (
    <LinkRow
      icon={icon}
      tone={tone}
      title={t(`resources.pages.${resourceId}.title`)}
      subtitle={t(`resources.pages.${resourceId}.subtitle`)}
      href={`/tools/resources/${resourceId}`}
    />
  );
}
