import { t } from 'i18next';

import { getByline, getDurationSeconds, type LibraryItem } from '~/domain/library';

const SECONDS_PER_MINUTE = 60;

export function formatByline(item: LibraryItem): string {
  return getByline(item) ?? t('common.appName');
}

/** Returns the running time of a video, or the reading time of a summary. */
export function formatLength(item: LibraryItem): string {
  if (item.type !== 'video') return t('library.length.read');
  const seconds = getDurationSeconds(item);
  return seconds < SECONDS_PER_MINUTE
    ? t('library.length.seconds', { seconds })
    : t('library.length.minutes', { minutes: Math.round(seconds / SECONDS_PER_MINUTE) });
}
