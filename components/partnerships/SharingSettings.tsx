import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { GroupLabel } from '~/components/common/GroupLabel';
import { InlineNotice } from '~/components/common/InlineNotice';
import { isHabitShared } from '~/domain/partnerSharing';
import type { Partnership } from '~/domain/partnerships';
import { setHabitShared } from '~/stores/habitSharing';

import { HabitToggleList } from './HabitToggleList';
import { MemberCounts } from './MemberCounts';
import { MemberSummary } from './MemberSummary';

/** The user's card as it appears on the partner's phone, and that partner's toggles. */
export function SharingSettings({ partnership }: { partnership: Partnership }) {
  const { t } = useTranslation();
  const { id, ownUid, partnerName, queuedCounts } = partnership;

  return (
    <>
      <GroupLabel title={t('together.sharing.row')} />
      <Card variant="record" className="gap-3.5">
        <MemberSummary partnership={partnership} memberUid={ownUid} />
        <MemberCounts partnership={partnership} memberUid={ownUid} />
      </Card>
      {queuedCounts.length > 0 && (
        <InlineNotice icon={Clock} message={t('together.sharing.queued')} />
      )}
      <InlineNotice
        tone="success"
        icon={Lock}
        message={t('together.sharing.previewMessage', { name: partnerName })}
      />
      <GroupLabel title={t('together.sharing.habits')} />
      <HabitToggleList
        isOn={(habit) => isHabitShared(partnership, habit)}
        onChange={(habit, isOn) => setHabitShared(habit, id, isOn)}
      />
      <AppText variant="secondary" color="textMuted">
        {t('together.sharing.habitsHint')}
      </AppText>
    </>
  );
}
