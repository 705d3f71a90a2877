import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import type { PlanSource } from '~/hooks/usePlanSource';

/** Renders only if the pre-filled title is shorter than the text of `source`. */
export function TruncatedSourceNotice({ source }: { source: PlanSource | undefined }) {
  const { t } = useTranslation();

  return source?.isTruncated ? <InlineNotice message={t('planner.shortenedSource')} /> : null;
}
