import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { ListGroup } from '~/components/common/ListGroup';
import { SectionHeader } from '~/components/common/SectionHeader';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { FRAMEWORK_FIELDS, GOAL_FRAMEWORKS, type GoalDraft } from '~/domain/goals';

import { GuidedField } from './GuidedField';

interface FrameworkFieldsProps {
  draft: GoalDraft;
  onChange(changes: Partial<GoalDraft>): void;
}

export function FrameworkFields({ draft, onChange }: FrameworkFieldsProps) {
  const { t } = useTranslation();
  const { frameworkFields } = draft;

  return (
    <>
      <SectionHeader title={t('goals.editor.framework')} />
      <SegmentedControl
        label={t('goals.editor.framework')}
        options={GOAL_FRAMEWORKS.map((value) => ({ value, label: value }))}
        value={draft.framework}
        onChange={(framework) => onChange({ framework })}
      />
      <AppText variant="compact" color="textMuted">
        {t(`goals.frameworks.${draft.framework}`)}
      </AppText>
      <ListGroup>
        {FRAMEWORK_FIELDS[draft.framework].map((field, index) => (
          <GuidedField
            key={field}
            field={field}
            value={frameworkFields[field] ?? ''}
            isInitiallyExpanded={index === 0}
            onChange={(text) =>
              onChange({ frameworkFields: { ...frameworkFields, [field]: text } })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
