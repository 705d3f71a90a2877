import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ListGroup } from '~/components/common/ListGroup';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { Sheet } from '~/components/common/Sheet';
import { useServices } from '~/context/ServicesContext';
import { REPORT_REASONS, type ReportReason } from '~/functions/src/contracts/chat';
import { useRequest } from '~/hooks/useRequest';
import { showToast } from '~/utils/toast';

export function ReportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const request = useRequest();
  const [reason, setReason] = useState<ReportReason>();

  async function sendReport(signal: AbortSignal) {
    if (!reason) return;
    await functionClient.callFunction('reportReply', { reason }, signal);
    showToast(t('chat.report.done'));
    onClose();
  }

  const footer = (
    <>
      <RequestErrorNotice errorCode={request.errorCode} />
      <Button
        label={t('chat.report.submit')}
        isDisabled={!reason}
        isPending={request.isPending}
        onPress={() => request.run(sendReport)}
      />
    </>
  );

  return (
    <Sheet isOpen title={t('chat.report.title')} footer={footer} onClose={onClose}>
      <AppText color="textMuted" className="-mt-2 text-center">
        {t('chat.report.message')}
      </AppText>
      <ListGroup>
        {REPORT_REASONS.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            title={t(`chat.report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
