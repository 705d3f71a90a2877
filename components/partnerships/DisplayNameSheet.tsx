import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Sheet } from '~/components/common/Sheet';
import { TextField } from '~/components/common/TextField';
import { useServices } from '~/context/ServicesContext';
import { useDisplayNameField } from '~/hooks/useDisplayNameField';
import { useRequest } from '~/hooks/useRequest';

import { PartnerErrorNotice } from './PartnerErrorNotice';

interface DisplayNameSheetProps {
  title: string;
  submitLabel: string;
  currentName: string;
  /** Runs after the server has stored the name. The sheet stays open if it rejects. */
  onSaved?(signal: AbortSignal): Promise<void>;
  onClose(): void;
}

export function DisplayNameSheet({
  title,
  submitLabel,
  currentName,
  onSaved,
  onClose,
}: DisplayNameSheetProps) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const { fieldProps, validateName } = useDisplayNameField(currentName);
  const request = useRequest();

  function handleSubmit() {
    const displayName = validateName();
    if (!displayName) return;
    void request.run(async (signal) => {
      await functionClient.callFunction('setDisplayName', { displayName }, signal);
      await onSaved?.(signal);
      onClose();
    });
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isPending={request.isPending} onPress={handleSubmit} />}
    >
      <AppText color="textMuted" className="text-center">
        {t('together.invite.nameMessage')}
      </AppText>
      <TextField {...fieldProps} returnKeyType="done" onSubmitEditing={handleSubmit} />
      <PartnerErrorNotice errorCode={request.errorCode} />
    </Sheet>
  );
}
