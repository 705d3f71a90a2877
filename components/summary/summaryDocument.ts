import { t } from 'i18next';

import type { SummaryData, SummarySectionId } from '~/domain/appointmentSummary';
import { formatDate } from '~/utils/dateFormats';

import { SECTION_BUILDERS, type SectionContent } from './summarySections';

export interface SummarySection extends SectionContent {
  id: SummarySectionId;
  title: string;
}

/** The plain text of a summary. The preview and the PDF each render all of it and nothing else. */
export interface SummaryDocument {
  title: string;
  period: string;
  disclaimer: string;
  sections: SummarySection[];
}

export function buildSummaryDocument(
  data: SummaryData,
  sectionIds: readonly SummarySectionId[],
): SummaryDocument {
  const sections = sectionIds
    .filter((id) => id !== 'note' || data.note !== '')
    .map((id) => {
      const content = SECTION_BUILDERS[id](data);
      const isEmpty = !content.text && content.rows.length === 0;
      const text = isEmpty ? t('summary.document.empty') : content.text;
      return { ...content, id, title: t(`summary.sections.${id}.title`), text };
    });

  return {
    title: t('summary.document.title'),
    period: t('summary.document.period', {
      startDate: formatDate(data.startDate, 'dayMonthYear'),
      endDate: formatDate(data.endDate, 'dayMonthYear'),
      count: data.dates.length,
    }),
    disclaimer: t('summary.document.disclaimer'),
    sections,
  };
}
