import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '~/components/common/Tag';
import type { Partnership } from '~/domain/partnerships';
import { calculateWeeklyCount } from '~/functions/src/contracts/commitments';
import { useToday } from '~/hooks/useToday';
import { getFirstWeekday } from '~/utils/deviceLocale';

import { CommitmentProgress } from './CommitmentProgress';

interface MemberCountsProps {
  partnership: Partnership;
  memberUid: string;
}

/** A member's habit totals and the active commitments, as the other member sees them. */
export function MemberCounts({ partnership, memberUid }: MemberCountsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const dailyCounts = partnership.dailyCounts[memberUid];
  const todayCount = dailyCounts?.[today] ?? 0;
  const weekCount = calculateWeeklyCount(dailyCounts, today, getFirstWeekday());

  return (
    <>
      {weekCount > 0 && (
        <View className="flex-row">
          <Tag
            icon={Check}
            tone="success"
            label={t('together.partner.counts', { todayCount, weekCount })}
          />
        </View>
      )}
      {partnership.commitments
        .filter(({ status }) => status === 'active')
        .map((commitment) => (
          <CommitmentProgress
            key={commitment.id}
            partnership={partnership}
            commitment={commitment}
            memberUid={memberUid}
          />
        ))}
    </>
  );
}
