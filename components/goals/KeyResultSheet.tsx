import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '~/components/common/TextField';
import { parseKeyResult, parseKeyResultValue } from '~/domain/goalProgress';
import { MAX_TITLE_LENGTH } from '~/domain/titles';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { removeItem, upsertItem } from '~/utils/itemLists';

import { GoalItemSheet } from './GoalItemSheet';
import type { GoalEditingProps } from './GoalSection';

const VALUE_FIELDS = ['baseline', 'current', 'target'] as const;

interface KeyResultSheetProps extends GoalEditingProps {
  /** The id of a key result of `goal`, or an unused id for a new one. */
  id: string;
  onClose(): void;
}

export function KeyResultSheet({ goal, id, onUpdate, onClose }: KeyResultSheetProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const keyResult = goal.keyResults.find((candidate) => candidate.id === id);
  const initialTexts = {
    title: keyResult?.title ?? '',
    baseline: keyResult && String(keyResult.baseline),
    current: String(keyResult?.current ?? 0),
    target: String(keyResult?.target ?? ''),
  };
  const [texts, setTexts] = useState(initialTexts);
  const parsedResult = parseKeyResult(id, texts);

  return (
    <GoalItemSheet
      name="keyResults"
      hasChanges={!isEqual(texts, initialTexts)}
      onSave={
        parsedResult &&
        (() => onUpdate(({ keyResults }) => ({ keyResults: upsertItem(keyResults, parsedResult) })))
      }
      onRemove={
        keyResult &&
        (() => onUpdate(({ keyResults }) => ({ keyResults: removeItem(keyResults, id) })))
      }
      onClose={onClose}
    >
      <TextField
        label={t('goals.keyResults.titleLabel')}
        placeholder={t('goals.keyResults.titlePlaceholder')}
        characterLimit={MAX_TITLE_LENGTH}
        value={texts.title}
        onChangeText={(title) => setTexts({ ...texts, title })}
      />
      <View className="flex-row flex-wrap gap-3">
        {VALUE_FIELDS.map((field) => {
          const value = texts[field];
          if (value === undefined) return null;
          const isInvalid = value !== '' && parseKeyResultValue(value) === undefined;
          return (
            <View key={field} className={isTextLarge ? 'w-full' : 'flex-1'}>
              <TextField
                label={t(`goals.keyResults.${field}`)}
                inputMode="decimal"
                selectTextOnFocus
                error={isInvalid ? t('goals.keyResults.valueError') : undefined}
                value={value}
                onChangeText={(text) => setTexts({ ...texts, [field]: text })}
              />
            </View>
          );
        })}
      </View>
    </GoalItemSheet>
  );
}
