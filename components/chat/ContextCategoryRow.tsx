import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';

import type { Badge } from '~/components/common/IconBadge';
import { SwitchRow } from '~/components/common/SwitchRow';
import { getToolBadge } from '~/components/tools/toolLinks';
import type { ContextCategory } from '~/domain/aiConsent';
import { useAiConsent, useAiConsentActions } from '~/hooks/useAiConsent';
import { useAsyncAction } from '~/hooks/useAsyncAction';

const BADGES: Record<ContextCategory, Badge> = {
  mood: { icon: Smile, tone: 'warning' },
  assessments: getToolBadge('assessments'),
  goals: getToolBadge('goals'),
  habits: getToolBadge('habits'),
  journal: getToolBadge('journal'),
  libraryNotes: getToolBadge('library'),
  planner: getToolBadge('lifeMap'),
  focus: getToolBadge('focus'),
};

export function ContextCategoryRow({ uid, category }: { uid: string; category: ContextCategory }) {
  const { t } = useTranslation();
  const { contextFlags } = useAiConsent();
  const update = useAsyncAction(useAiConsentActions(uid).setContextFlag);

  return (
    <SwitchRow
      {...BADGES[category]}
      title={t(`chat.categories.${category}.title`)}
      subtitle={t(`chat.categories.${category}.subtitle`)}
      isOn={contextFlags[category]}
      onChange={(isOn) => update.run(category, isOn)}
    />
  );
}
