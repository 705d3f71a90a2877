import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { ProgressBar } from '~/components/common/ProgressBar';
import { getMemberName, type Commitment, type Partnership } from '~/domain/partnerships';
import { calculateWeeklyCount } from '~/functions/src/contracts/commitments';
import { getPartnerUid } from '~/functions/src/contracts/partnerships';
import { useToday } from '~/hooks/useToday';

import { formatCommitment } from './partnerLabels';

interface CommitmentProgressProps {
  partnership: Partnership;
  commitment: Commitment;
  /** The member who is shown by name. The other member is "You". */
  memberUid: string;
}

export function CommitmentProgress({
  partnership,
  commitment,
  memberUid,
}: CommitmentProgressProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { dailyCounts, weekStartsOn, weeklyTarget: target } = commitment;
  const members = [
    { uid: getPartnerUid(partnership, memberUid), name: t('together.you') },
    { uid: memberUid, name: getMemberName(partnership, memberUid) },
  ];

  return (
    <View className="gap-1.5">
      <AppText font="medium">{formatCommitment(commitment)}</AppText>
      {members.map(({ uid, name }) => {
        const total = calculateWeeklyCount(dailyCounts[uid], today, weekStartsOn);
        return (
          <View key={uid} className="flex-row items-center gap-2">
            <AppText variant="secondary" color="textMuted" numberOfLines={1} className="w-[68px]">
              {name}
            </AppText>
            <View className="flex-1">
              <ProgressBar
                progress={total / target}
                label={t('together.commitments.progressLabel', { name, total, target })}
              />
            </View>
            <AppText variant="secondary" color="textMuted" className="min-w-12 text-right">
              {t('together.commitments.progress', { total, target })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
