import type { PropsWithChildren, ReactNode } from 'react';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { LeaveGuard } from '~/hooks/useLeaveGuard';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { playSuccessHaptic } from '~/utils/haptics';
import { navigateBack } from '~/utils/navigation';

import { Button } from './Button';
import { DeleteButton } from './DeleteButton';
import { DiscardDialog } from './DiscardDialog';
import { Screen } from './Screen';

interface EditorScreenProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  isValid: boolean;
  guard: LeaveGuard;
  backdrop?: ReactNode;
  onSave(): Promise<void>;
  /** Navigates away after a successful save. The default goes back. */
  onSaved?(): void;
  deletion?: { label: string; title: string; message: string; onDelete(): Promise<void> };
}

/** The frame of a form on `useDraft`: a Save footer, an optional Delete and the discard dialog. */
export function EditorScreen({
  title,
  saveLabel,
  isValid,
  guard,
  backdrop,
  onSave,
  onSaved = navigateBack,
  deletion,
  children,
}: EditorScreenProps) {
  const navigateWhenFocused = useNavigateWhenFocused();
  const save = useAsyncAction(async () => {
    await onSave();
    playSuccessHaptic();
    guard.allowLeaving();
    navigateWhenFocused(onSaved);
  });

  async function handleDelete() {
    await deletion?.onDelete();
    guard.allowLeaving();
    navigateWhenFocused(navigateBack);
  }

  return (
    <Screen
      title={title}
      exit="close"
      backdrop={backdrop}
      footer={
        <Button
          label={saveLabel}
          isDisabled={!isValid}
          isPending={save.isPending}
          onPress={save.run}
        />
      }
    >
      {children}
      {deletion && (
        <DeleteButton
          label={deletion.label}
          dialogTitle={deletion.title}
          dialogMessage={deletion.message}
          onDelete={handleDelete}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
