import { union } from 'es-toolkit/array/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { Chip } from '~/components/common/Chip';
import { Sheet } from '~/components/common/Sheet';
import { TextField } from '~/components/common/TextField';
import { listJournalTags, MAX_TAG_INPUT_LENGTH, parseTags } from '~/domain/journal';
import { journalEntryStore } from '~/stores/journalEntries';
import { toggleItem } from '~/utils/arrays';

interface TagSheetProps {
  tags: string[];
  onChange(tags: string[]): void;
  onClose(): void;
}

export function TagSheet({ tags, onChange, onClose }: TagSheetProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const [knownTags] = useState(() => union(tags, listJournalTags(journalEntryStore.getRecords())));

  function addTypedTags() {
    const typedTags = parseTags(input);
    if (typedTags.length > 0) onChange(union(tags, typedTags));
    setInput('');
  }

  function handleClose() {
    addTypedTags();
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('journal.tags.title')}
      onClose={handleClose}
      footer={<Button label={t('common.done')} onPress={handleClose} />}
    >
      <TextField
        label={t('journal.tags.newLabel')}
        placeholder={t('journal.tags.newPlaceholder')}
        autoCapitalize="none"
        maxLength={MAX_TAG_INPUT_LENGTH}
        returnKeyType="done"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={addTypedTags}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {union(knownTags, tags).map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => onChange(toggleItem(tags, tag))}
          />
        ))}
      </View>
    </Sheet>
  );
}
