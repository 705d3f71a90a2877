import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/components/common/SwitchRow';
import type { ContextCategory } from '~/domain/aiConsent';
import { useAiConsent, useAiConsentActions } from '~/hooks/useAiConsent';
import { useAsyncAction } from '~/hooks/useAsyncAction';

const ICONS: Record<ContextCategory, LucideIcon> = {
  mood: Smile,
  assessments: ClipboardList,
  goals: Target,
  habits: Repeat,
  journal: PenLine,
  libraryNotes: BookOpen,
  planner: Compass,
  focus: Timer,
};

export function ContextCategoryRow({ uid, category }: { uid: string; category: ContextCategory }) {
  const { t } = useTranslation();
  const { contextFlags } = useAiConsent();
  const update = useAsyncAction(useAiConsentActions(uid).setContextFlag);

  return (
    <SwitchRow
      icon={ICONS[category]}
      title={t(`chat.categories.${category}.title`)}
      subtitle={t(`chat.categories.${category}.subtitle`)}
      isOn={contextFlags[category]}
      onChange={(isOn) => update.run(category, isOn)}
    />
  );
}
