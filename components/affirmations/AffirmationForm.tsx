import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '~/components/common/EditorScreen';
import { PromptCard } from '~/components/common/PromptCard';
import { TextField } from '~/components/common/TextField';
import { MAX_AFFIRMATION_LENGTH, type CustomAffirmation } from '~/domain/affirmations';
import { isValidTitle } from '~/domain/titles';
import { useDraft } from '~/hooks/useDraft';
import { customAffirmationStore, deleteCustomAffirmation } from '~/stores/affirmations';
import { createId } from '~/utils/ids';

import { AffirmationPreview } from './AffirmationPreview';

/** Edits `affirmation`, or creates one if it is omitted. */
export function AffirmationForm({ affirmation }: { affirmation?: CustomAffirmation }) {
  const { t } = useTranslation();
  const { draft, updateDraft, guard } = useDraft({
    id: affirmation?.id ?? createId(),
    text: affirmation?.text ?? '',
  });

  function saveAffirmation() {
    const createdAt = affirmation?.createdAt ?? new Date().toISOString();
    return customAffirmationStore.save({ id: draft.id, createdAt, text: draft.text.trim() });
  }

  return (
    <EditorScreen
      title={t('affirmations.editor.title')}
      saveLabel={t('common.save')}
      isValid={isValidTitle(draft.text, MAX_AFFIRMATION_LENGTH)}
      guard={guard}
      onSave={saveAffirmation}
      deletion={
        affirmation && {
          ...t('affirmations.delete', { returnObjects: true }),
          onDelete: () => deleteCustomAffirmation(affirmation.id),
        }
      }
    >
      <PromptCard icon={Sparkles} tone="primary" title={t('affirmations.editor.question')}>
        <TextField
          label={t('affirmations.editor.label')}
          placeholder={t('affirmations.editor.placeholder')}
          hint={t('affirmations.editor.hint')}
          multiline
          characterLimit={MAX_AFFIRMATION_LENGTH}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
        />
      </PromptCard>
      <AffirmationPreview text={draft.text.trim() || t('affirmations.editor.placeholder')} />
    </EditorScreen>
  );
}
