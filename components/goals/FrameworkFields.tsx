import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { SectionHeader } from '~/components/common/SectionHeader';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { TextField } from '~/components/common/TextField';
import {
  FRAMEWORK_FIELDS,
  GOAL_FRAMEWORKS,
  MAX_GOAL_FIELD_LENGTH,
  type GoalDraft,
} from '~/domain/goals';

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
      <Card className="gap-4">
        <AppText variant="compact" color="textMuted">
          {t(`goals.frameworks.${draft.framework}`)}
        </AppText>
        {FRAMEWORK_FIELDS[draft.framework].map((field) => (
          <TextField
            key={field}
            multiline
            label={t(`goals.fields.${field}.label`)}
            placeholder={t(`goals.fields.${field}.question`)}
            hint={t('goals.example', { example: t(`goals.fields.${field}.example`) })}
            characterLimit={MAX_GOAL_FIELD_LENGTH}
            value={frameworkFields[field] ?? ''}
            onChangeText={(text) =>
              onChange({ frameworkFields: { ...frameworkFields, [field]: text } })
            }
          />
        ))}
      </Card>
    </>
  );
}
