import { t } from 'i18next';

import type { Commitment, FeedItem } from '~/domain/partnerships';
import type { PendingInvite } from '~/functions/src/contracts/invites';
import { formatDate } from '~/utils/dateFormats';
import { countDaysBetween, toLocalDate, type LocalDate } from '~/utils/dates';

export function formatCommitment(terms: Pick<Commitment, 'templateId' | 'weeklyTarget'>): string {
  return t('together.commitments.terms', {
    activity: t(`together.commitments.names.${terms.templateId}`),
    count: terms.weeklyTarget,
  });
}

export function formatExpiryDate({ expiresAt }: PendingInvite): string {
  return formatDate(toLocalDate(new Date(expiresAt)), 'dayMonth');
}

export function formatLastCheckIn(instant: string | undefined, today: LocalDate): string {
  if (!instant) return t('together.partner.noCheckIn');
  const dayCount = countDaysBetween(toLocalDate(new Date(instant)), today);
  if (dayCount <= 0) return t('together.partner.checkedInToday');
  return t('together.partner.checkedIn', { count: dayCount });
}

export function formatEventTitle({ partnership, event: { data } }: FeedItem): string {
  const isOwn = data.senderUid === partnership.ownUid;
  const name = isOwn ? t('together.you') : partnership.partnerName;

  if (data.type === 'checkin') return t(`together.feed.checkIns.${data.templateId}`, { name });
  if (data.type === 'celebration') {
    if (!isOwn) return t(`together.feed.celebrations.${data.templateId}`, { name });
    const message = t(`together.celebration.templates.${data.templateId}`);
    return t('together.feed.ownCelebration', { message });
  }
  if (!data.commitmentId) return t('together.feed.count', { name, count: data.count });

  const commitment = partnership.commitments.find(({ id }) => id === data.commitmentId);
  if (!commitment) return t('together.feed.endedCommitmentCount', { name, total: data.count });
  return t('together.feed.commitmentCount', {
    name,
    total: data.count,
    commitment: t(`together.commitments.names.${commitment.templateId}`),
  });
}
