import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { EditorScreen } from '~/components/common/EditorScreen';
import { Mascot } from '~/components/common/Mascot';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextField } from '~/components/common/TextField';
import { MAX_MOOD_NOTE_LENGTH, type MoodDraft } from '~/domain/mood';
import { useDraft } from '~/hooks/useDraft';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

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
  onSaved?(): void;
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

  return (
    <EditorScreen
      title={title}
      backdrop={<MoodBackdrop score={draft.score} height={mascotSize + BACKDROP_EXTRA_HEIGHT} />}
      saveLabel={t('mood.checkIn.save')}
      isValid={draft.note.length <= MAX_MOOD_NOTE_LENGTH}
      guard={guard}
      onSave={() => onSave(draft)}
      onSaved={onSaved}
      deletion={onDelete && { ...t('mood.delete', { returnObjects: true }), onDelete }}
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
    </EditorScreen>
  );
}
