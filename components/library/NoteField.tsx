import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardDialog } from '~/components/common/DiscardDialog';
import { TextField } from '~/components/common/TextField';
import { TextLink } from '~/components/common/TextLink';
import { MAX_LIBRARY_NOTE_LENGTH } from '~/domain/library';
import { useAutosave } from '~/hooks/useAutosave';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { libraryNoteStore, saveLibraryNote } from '~/stores/library';

/** Reads the note once, so `libraryNoteStore` must be loaded before this mounts. */
export function NoteField({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState(() => libraryNoteStore.findRecord(itemId)?.text ?? '');
  const { status, scheduleSave, flush } = useAutosave((value: string) =>
    saveLibraryNote(itemId, value),
  );
  const hasFailed = status === 'failed';
  const leaveGuard = useLeaveGuard(hasFailed || text.length > MAX_LIBRARY_NOTE_LENGTH);
  const statusMessage = t(`library.note.${status}`);

  function handleChangeText(value: string) {
    setText(value);
    if (value.length <= MAX_LIBRARY_NOTE_LENGTH) scheduleSave(value);
  }

  return (
    <View>
      <TextField
        multiline
        isLabelHidden
        label={t('library.note.title')}
        placeholder={t('library.note.placeholder')}
        characterLimit={MAX_LIBRARY_NOTE_LENGTH}
        hint={text.trim() ? statusMessage : t('library.note.empty')}
        error={hasFailed ? statusMessage : undefined}
        value={text}
        onChangeText={handleChangeText}
      />
      {hasFailed && <TextLink label={t('common.retry')} onPress={flush} />}
      <DiscardDialog guard={leaveGuard} />
    </View>
  );
}
