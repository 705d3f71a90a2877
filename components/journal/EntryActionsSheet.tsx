import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '~/components/common/DeleteButton';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { Sheet } from '~/components/common/Sheet';

const CONVERSIONS = [
  { area: 'habits', icon: Repeat, tone: 'success' },
  { area: 'goals', icon: Target, tone: 'warning' },
] as const;

interface EntryActionsSheetProps {
  onConvert(area: 'habits' | 'goals'): void;
  onDelete(): Promise<void>;
  onClose(): void;
}

export function EntryActionsSheet({ onConvert, onDelete, onClose }: EntryActionsSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen title={t('journal.actions.title')} onClose={onClose}>
      <ListGroup>
        {CONVERSIONS.map(({ area, icon, tone }) => (
          <ListRow
            key={area}
            icon={icon}
            tone={tone}
            title={t(`journal.actions.${area}.title`)}
            subtitle={t(`journal.actions.${area}.subtitle`)}
            onPress={() => onConvert(area)}
          />
        ))}
      </ListGroup>
      <DeleteButton
        label={t('journal.delete.label')}
        dialogTitle={t('journal.delete.title')}
        dialogMessage={t('journal.delete.message')}
        onDelete={onDelete}
      />
    </Sheet>
  );
}
