import Flame from 'lucide-react-native/icons/flame';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Tag } from '~/components/common/Tag';
import { getMemberName, type Partnership } from '~/domain/partnerships';
import { calculateSharedStreak } from '~/functions/src/contracts/partnerships';
import { useToday } from '~/hooks/useToday';

import { MemberAvatar } from './MemberAvatar';
import { formatLastCheckIn } from './partnerLabels';

interface MemberSummaryProps extends PropsWithChildren {
  partnership: Partnership;
  memberUid: string;
}

/** A member's name and last check-in, with the shared streak. `children` trail the row. */
export function MemberSummary({ partnership, memberUid, children }: MemberSummaryProps) {
  const { t } = useTranslation();
  const today = useToday();
  const name = getMemberName(partnership, memberUid);
  const lastCheckInAt = partnership.members[memberUid]?.checkInStreak?.lastCheckInAt;
  const viewer = { uid: partnership.ownUid, today, now: new Date() };
  const count = calculateSharedStreak(partnership, viewer);

  return (
    <View className="flex-row items-center gap-1">
      <MemberAvatar name={name} />
      <View className="ml-2 flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="max-w-full">
          <AppText variant="button">{name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {formatLastCheckIn(lastCheckInAt, today)}
          </AppText>
        </View>
        {count > 0 && (
          <View accessible role="img" aria-label={t('together.partner.streakLabel', { count })}>
            <Tag icon={Flame} tone="warning" label={t('together.partner.streak', { count })} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
