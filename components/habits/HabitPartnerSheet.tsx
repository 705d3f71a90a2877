import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { Sheet } from '~/components/common/Sheet';
import { MemberAvatar } from '~/components/partnerships/MemberAvatar';
import { UnsyncedState } from '~/components/partnerships/UnsyncedState';
import type { Habit } from '~/domain/habits';
import { usePartnerships } from '~/hooks/usePartnerships';
import { usePartnershipSync } from '~/hooks/usePartnershipSync';
import { useSession } from '~/hooks/useSession';
import { toggleItem } from '~/utils/arrays';

interface HabitPartnerSheetProps {
  direction: Habit['direction'];
  partnershipIds: readonly string[];
  onChange(partnershipIds: string[]): void;
  onClose(): void;
}

/** Asks which partners a habit counts for. */
export function HabitPartnerSheet({
  direction,
  partnershipIds,
  onChange,
  onClose,
}: HabitPartnerSheetProps) {
  const { t } = useTranslation();
  const sync = usePartnershipSync();
  const partnerships = usePartnerships();
  const isAnonymous = useSession().status === 'signedOut';
  const emptyContent =
    isAnonymous || sync.isSynced ? (
      <InlineNotice message={t('together.sharing.noPartners')} />
    ) : (
      <UnsyncedState sync={sync} />
    );

  return (
    <Sheet
      isOpen
      title={t('together.sharing.choosePartners')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText color="textMuted" className="text-center">
        {t(`together.sharing.chooseMessages.${direction}`)}
      </AppText>
      {partnerships.length === 0 ? (
        emptyContent
      ) : (
        <ListGroup>
          {partnerships.map(({ id, partnerName }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              leading={<MemberAvatar name={partnerName} />}
              title={partnerName}
              isSelected={partnershipIds.includes(id)}
              onPress={() => onChange(toggleItem(partnershipIds, id))}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
