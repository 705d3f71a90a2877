import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { IconBadge } from '~/components/common/IconBadge';
import { PressableScale } from '~/components/common/PressableScale';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextLink } from '~/components/common/TextLink';
import type { GoalDraft, GoalUpdater } from '~/domain/goals';

/** The props of a section that edits either a stored goal or a draft. */
export interface GoalEditingProps {
  goal: GoalDraft;
  onUpdate: GoalUpdater;
}

interface GoalSectionProps extends PropsWithChildren {
  name: 'milestones' | 'keyResults' | 'photos';
  icon: LucideIcon;
  isEmpty: boolean;
  onAdd(): void;
}

/** A titled list with an Add link. While it is empty, a prompt replaces `children`. */
export function GoalSection({ name, icon, isEmpty, onAdd, children }: GoalSectionProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t(`goals.${name}.title`)}>
        <TextLink
          label={t('common.add')}
          icon={Plus}
          accessibilityLabel={t(`goals.${name}.add`)}
          onPress={onAdd}
        />
      </SectionHeader>
      {isEmpty ? (
        <PressableScale
          onPress={onAdd}
          className="flex-row items-center gap-3 rounded-2xl border border-dashed border-outline px-4 py-3"
        >
          <IconBadge icon={icon} />
          <AppText variant="compact" color="textMuted" className="flex-1">
            {t(`goals.${name}.empty`)}
          </AppText>
        </PressableScale>
      ) : (
        children
      )}
    </>
  );
}
