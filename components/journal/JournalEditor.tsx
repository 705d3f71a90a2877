import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { DiscardDialog } from '~/components/common/DiscardDialog';
import { Screen } from '~/components/common/Screen';
import { isBlankJournalDraft, type JournalDraft, type JournalTemplateId } from '~/domain/journal';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useRecord } from '~/hooks/useCollection';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { useJournalDraft } from '~/hooks/useJournalDraft';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { useToday } from '~/hooks/useToday';
import { journalEntryStore } from '~/stores/journalEntries';
import { formatRelativeDate } from '~/utils/dateFormats';
import { navigateBack } from '~/utils/navigation';

import { BodyField } from './BodyField';
import { EditorNotice } from './EditorNotice';
import { EntryActionsSheet } from './EntryActionsSheet';
import { EntryDetailsBar } from './EntryDetailsBar';
import { FormatToolbar } from './FormatToolbar';
import { applyTemplate } from './journalTemplates';
import type { RichTextEditorHandle } from './RichTextEditor';
import { TagSheet } from './TagSheet';
import { TemplatePicker } from './TemplatePicker';
import { TitleField } from './TitleField';

export function JournalEditor({ initialDraft }: { initialDraft: JournalDraft }) {
  const today = useToday();
  const navigateWhenFocused = useNavigateWhenFocused();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const { draft, status, guard, prefillDraft, updateDraft, saveDraft, deleteEntry } =
    useJournalDraft(initialDraft);
  const [activeFormats, setActiveFormats] = useState<string[]>([]);
  const [isLengthExceeded, setIsLengthExceeded] = useState(false);
  const [sheetName, setSheetName] = useState<'tags' | 'actions'>();
  const isStored = useRecord(journalEntryStore, draft.id) !== undefined;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = useIsShortScreen() && isKeyboardVisible;
  const isBlank = isBlankJournalDraft(draft);
  const closeSheet = () => setSheetName(undefined);

  const conversion = useAsyncAction(async (area: 'habits' | 'goals') => {
    closeSheet();
    if (!(await saveDraft())) return;
    router.navigate({ pathname: `/${area}/edit`, params: { sourceId: `journal:${draft.id}` } });
  });

  function openSheet(name: typeof sheetName) {
    void KeyboardController.dismiss();
    setSheetName(name);
  }

  function handleBodyChange(bodyHtml: string) {
    setIsLengthExceeded(false);
    updateDraft({ bodyHtml });
  }

  function handleTemplateSelect(templateId: JournalTemplateId) {
    const templateDraft = applyTemplate(draft, templateId);
    prefillDraft(templateDraft);
    editorRef.current?.showPrompts?.(templateDraft.bodyHtml);
  }

  return (
    <Screen title={formatRelativeDate(draft.localDate, today)} layout="fixed">
      {!isCompact && (
        <EntryDetailsBar
          tags={draft.tags}
          saveStatus={isStored || status === 'failed' ? status : undefined}
          isBlank={isBlank}
          onEditTags={() => openSheet('tags')}
          onOpenActions={() => openSheet('actions')}
        />
      )}
      <View className="flex-1 overflow-hidden rounded-t-3xl bg-surface">
        <TitleField value={draft.title ?? ''} onChange={(title) => updateDraft({ title })} />
        <BodyField
          ref={editorRef}
          loadHtml={async () => draft.bodyHtml}
          onChange={handleBodyChange}
          onFormatsChange={setActiveFormats}
          onLengthExceeded={() => setIsLengthExceeded(true)}
        />
        <EditorNotice
          hasSaveFailed={status === 'failed'}
          isLengthExceeded={isLengthExceeded}
          onRetry={saveDraft}
        />
        {isBlank && !isCompact && <TemplatePicker onSelect={handleTemplateSelect} />}
      </View>
      <FormatToolbar
        activeFormats={activeFormats}
        onToggle={(format) => editorRef.current?.toggleFormat?.(format)}
        onDone={navigateBack}
      />

      {sheetName === 'tags' && (
        <TagSheet
          tags={draft.tags}
          onChange={(tags) => updateDraft({ tags })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'actions' && (
        <EntryActionsSheet
          onConvert={conversion.run}
          onDelete={() => deleteEntry().then(() => navigateWhenFocused(navigateBack))}
          onClose={closeSheet}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
