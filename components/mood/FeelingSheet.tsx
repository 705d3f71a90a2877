import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { GroupLabel } from '~/components/common/GroupLabel';
import { Sheet } from '~/components/common/Sheet';
import { TextField } from '~/components/common/TextField';
import {
  BUILT_IN_FEELINGS,
  isBuiltInFeeling,
  MAX_FEELING_LENGTH,
  normalizeFeeling,
} from '~/domain/feelings';
import { countFeelings } from '~/domain/moodStatistics';
import { moodEntryStore } from '~/stores/moodEntries';

import { FeelingChips, type FeelingSelection } from './FeelingChips';

function listCustomFeelings(selectedFeelings: string[]): string[] {
  const usedFeelings = countFeelings(moodEntryStore.getRecords()).map(({ feeling }) => feeling);
  return uniq([...selectedFeelings, ...usedFeelings]).filter(
    (feeling) => !isBuiltInFeeling(feeling),
  );
}

export function FeelingSheet({ onClose, ...selection }: FeelingSelection & { onClose(): void }) {
  const { t } = useTranslation();
  const [typedLabel, setTypedLabel] = useState('');
  const [customFeelings, setCustomFeelings] = useState(() =>
    listCustomFeelings(selection.selectedFeelings),
  );

  function addTypedFeeling() {
    const feeling = normalizeFeeling(typedLabel);
    if (!feeling) return;
    if (!isBuiltInFeeling(feeling)) setCustomFeelings(uniq([feeling, ...customFeelings]));
    selection.onChange(uniq([...selection.selectedFeelings, feeling]));
    setTypedLabel('');
  }

  function handleClose() {
    addTypedFeeling();
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('mood.feelingSheet.title')}
      onClose={handleClose}
      footer={<Button label={t('common.done')} onPress={handleClose} />}
    >
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            label={t('mood.feelingSheet.customLabel')}
            placeholder={t('mood.feelingSheet.customPlaceholder')}
            autoCapitalize="none"
            maxLength={MAX_FEELING_LENGTH}
            returnKeyType="done"
            value={typedLabel}
            onChangeText={setTypedLabel}
            onSubmitEditing={addTypedFeeling}
          />
        </View>
        <Button
          label={t('common.add')}
          variant="outlined"
          isDisabled={typedLabel.trim() === ''}
          onPress={addTypedFeeling}
        />
      </View>
      {customFeelings.length > 0 && <FeelingChips feelings={customFeelings} {...selection} />}
      <GroupLabel title={t('mood.feelingSheet.allFeelings')} />
      <FeelingChips feelings={BUILT_IN_FEELINGS} {...selection} />
    </Sheet>
  );
}
