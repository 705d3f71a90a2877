import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { ListGroup } from '~/components/common/ListGroup';
import { FRAMEWORK_FIELDS, type Goal } from '~/domain/goals';

/** The reason and the guided fields of `goal` that have text. */
export function GoalAnswers({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const answers = [
    { label: t('goals.why'), text: goal.why },
    ...FRAMEWORK_FIELDS[goal.framework].map((field) => ({
      label: t(`goals.fields.${field}.label`),
      text: goal.frameworkFields[field]?.trim(),
    })),
  ].filter(({ text }) => text);

  if (answers.length === 0) return null;
  return (
    <ListGroup>
      {answers.map(({ label, text }) => (
        <View key={label} accessible className="py-3">
          <AppText variant="secondary" color="textMuted">
            {label}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
    </ListGroup>
  );
}
