import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { ProgressBar } from '~/components/common/ProgressBar';
import { calculateKeyResultProgress } from '~/domain/goalProgress';
import type { KeyResult } from '~/domain/goals';
import { formatNumber } from '~/utils/deviceLocale';
import { createId } from '~/utils/ids';

import { GoalSection, type GoalEditingProps } from './GoalSection';
import { KeyResultSheet } from './KeyResultSheet';

function KeyResultRow({ keyResult, onPress }: { keyResult: KeyResult; onPress(): void }) {
  const { t } = useTranslation();
  const { title, current, target } = keyResult;
  const values = t('goals.keyResults.values', {
    current: formatNumber(current),
    target: formatNumber(target),
  });

  return (
    <View className="pb-4">
      <ListRow title={title} subtitle={values} onPress={onPress} />
      <ProgressBar
        progress={calculateKeyResultProgress(keyResult)}
        label={t('goals.progress', { title })}
      />
    </View>
  );
}

export function KeyResultSection({ goal, onUpdate }: GoalEditingProps) {
  const [editedId, setEditedId] = useState<string>();

  return (
    <>
      <GoalSection
        name="keyResults"
        icon={TrendingUp}
        isEmpty={goal.keyResults.length === 0}
        onAdd={() => setEditedId(createId())}
      >
        <ListGroup>
          {goal.keyResults.map((keyResult) => (
            <KeyResultRow
              key={keyResult.id}
              keyResult={keyResult}
              onPress={() => setEditedId(keyResult.id)}
            />
          ))}
        </ListGroup>
      </GoalSection>
      {editedId !== undefined && (
        <KeyResultSheet
          goal={goal}
          id={editedId}
          onUpdate={onUpdate}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
