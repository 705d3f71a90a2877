import { t } from 'i18next';

import type { JournalDraft, JournalTemplateId } from '~/domain/journal';
import { convertPromptsToHtml } from '~/domain/journalHtml';

/** Returns `draft` with the prompts and the tag of a template. */
export function applyTemplate(draft: JournalDraft, templateId: JournalTemplateId): JournalDraft {
  const { title, tag, prompts } = t(`journal.templates.${templateId}`, { returnObjects: true });
  return {
    ...draft,
    title,
    tags: [...new Set([...draft.tags, tag])],
    bodyHtml: convertPromptsToHtml(Object.values(prompts)),
  };
}
