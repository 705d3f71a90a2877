import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { DeleteButton } from '~/components/common/DeleteButton';
import { DiscardDialog } from '~/components/common/DiscardDialog';
import { Mascot } from '~/components/common/Mascot';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextField } from '~/components/common/TextField';
import { MAX_MOOD_NOTE_LENGTH, type MoodDraft } from '~/domain/mood';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDraft } from '~/hooks/useDraft';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { playSuccessHaptic } from '~/utils/haptics';
import { navigateBack } from '~/utils/navigation';

import { FeelingPicker } from './FeelingPicker';
import { MoodBackdrop } from './MoodBackdrop';
import { MoodScorePicker } from './MoodScorePicker';
import { MoodTimestampField } from './MoodTimestampField';

/** Height of the header and the score name, which the backdrop covers along with the mascot. */
const BACKDROP_EXTRA_HEIGHT = 108;

interface MoodEntryFormProps {
  title: string;
  initialDraft: MoodDraft;
  onSave(draft: MoodDraft): Promise<void>;
  /** Navigates away after a successful save. */
  onSaved(): void;
  onDelete?(): Promise<void>;
}

export function MoodEntryForm({
  title,
  initialDraft,
  onSave,
  onSaved,
  onDelete,
}: MoodEntryFormProps) {
  const { t } = useTranslation();
  const mascotSize = useIsShortScreen() ? 80 : 136;
  const { draft, updateDraft, guard } = useDraft(initialDraft);

  const save = useAsyncAction(async () => {
    await onSave(draft);
    playSuccessHaptic();
    guard.allowLeaving();
    onSaved();
  });

  async function handleDelete() {
    await onDelete?.();
    guard.allowLeaving();
    navigateBack();
  }

  return (
    <Screen
      title={title}
      exit="close"
      backdrop={<MoodBackdrop score={draft.score} height={mascotSize + BACKDROP_EXTRA_HEIGHT} />}
      footer={
        <Button
          label={t('mood.checkIn.save')}
          isDisabled={draft.note.length > MAX_MOOD_NOTE_LENGTH}
          isPending={save.isPending}
          onPress={save.run}
        />
      }
    >
      <View className="mb-3.5 items-center">
        <Mascot expression={draft.score} size={mascotSize} />
        <AppText variant="title">{t(`mood.scores.${draft.score}`)}</AppText>
      </View>
      <MoodScorePicker value={draft.score} onChange={(score) => updateDraft({ score })} />
      <View className="gap-1">
        <SectionHeader title={t('mood.checkIn.feelingsTitle')} />
        <FeelingPicker
          score={draft.score}
          selectedFeelings={draft.feelings}
          onChange={(feelings) => updateDraft({ feelings })}
        />
      </View>
      <TextField
        label={t('mood.checkIn.noteLabel')}
        isLabelHidden
        multiline
        placeholder={t('mood.checkIn.notePlaceholder')}
        characterLimit={MAX_MOOD_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <MoodTimestampField
        timestamp={draft.timestamp}
        onChange={(timestamp) => updateDraft({ timestamp })}
      />
      {onDelete && (
        <DeleteButton
          label={t('mood.delete.label')}
          dialogTitle={t('mood.delete.title')}
          dialogMessage={t('mood.delete.message')}
          onDelete={handleDelete}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
