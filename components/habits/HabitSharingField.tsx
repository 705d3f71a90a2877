import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/common/ListRow';
import { SwitchRow } from '~/components/common/SwitchRow';
import type { Habit } from '~/domain/habits';
import { usePartnerships } from '~/hooks/usePartnerships';

import { HabitPartnerSheet } from './HabitPartnerSheet';

export interface SharingDraft {
  shared: boolean;
  partnershipIds: string[];
}

interface HabitSharingFieldProps {
  draft: SharingDraft & Pick<Habit, 'direction'>;
  onChange(changes: Partial<SharingDraft>): void;
}

export function HabitSharingField({ draft, onChange }: HabitSharingFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const partnerNames = usePartnerships()
    .filter(({ id }) => draft.partnershipIds.includes(id))
    .map(({ partnerName }) => partnerName);

  function handleToggle(shared: boolean) {
    onChange({ shared, partnershipIds: [] });
    setIsSheetOpen(shared);
  }

  return (
    <>
      <SwitchRow
        icon={UsersRound}
        title={t('habits.editor.share.title')}
        subtitle={t('habits.editor.share.subtitle')}
        isOn={draft.shared}
        onChange={handleToggle}
      />
      {draft.shared && (
        <ListRow
          icon={UserRoundCheck}
          title={t('together.sharing.choosePartners')}
          subtitle={partnerNames.join(', ') || t('together.sharing.nobody')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <HabitPartnerSheet
          direction={draft.direction}
          partnershipIds={draft.partnershipIds}
          onChange={(partnershipIds) => onChange({ partnershipIds })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
