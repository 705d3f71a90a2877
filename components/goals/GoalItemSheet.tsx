import { noop } from 'es-toolkit/function/noop';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { DiscardDialog } from '~/components/common/DiscardDialog';
import { Sheet } from '~/components/common/Sheet';
import { useAsyncAction } from '~/hooks/useAsyncAction';

import { RemovalDialog } from './RemovalDialog';

interface GoalItemSheetProps extends PropsWithChildren {
  name: 'milestones' | 'keyResults';
  hasChanges: boolean;
  /** Absent while the input is invalid. */
  onSave?(): Promise<void>;
  /** Absent for a new item. */
  onRemove?(): Promise<void>;
  onClose(): void;
}

/** The editor of a milestone or a key result. It asks before it discards changes. */
export function GoalItemSheet({
  name,
  hasChanges,
  onSave,
  onRemove,
  onClose,
  children,
}: GoalItemSheetProps) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'discard' | 'remove'>();
  const save = useAsyncAction(async () => onSave?.().then(onClose));
  const closeDialog = () => setDialog(undefined);

  if (dialog === 'remove' && onRemove) {
    return <RemovalDialog onRemove={() => onRemove().then(onClose)} onClose={closeDialog} />;
  }
  if (dialog === 'discard') {
    return (
      <DiscardDialog
        guard={{
          isConfirming: true,
          allowLeaving: noop,
          confirmLeaving: onClose,
          cancelLeaving: closeDialog,
        }}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title={t(`goals.${name}.sheetTitle`)}
      onClose={hasChanges ? () => setDialog('discard') : onClose}
      footer={
        <Button
          label={t(`goals.${name}.save`)}
          isDisabled={!onSave}
          isPending={save.isPending}
          onPress={save.run}
        />
      }
    >
      {children}
      {onRemove && (
        <Button
          label={t(`goals.${name}.remove`)}
          icon={Trash}
          variant="dangerText"
          size="compact"
          onPress={() => setDialog('remove')}
        />
      )}
    </Sheet>
  );
}
