import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { LoadingState } from '~/components/common/LoadingState';
import { Sheet } from '~/components/common/Sheet';
import { useServices } from '~/context/ServicesContext';
import type { Partnership } from '~/domain/partnerships';
import {
  CELEBRATION_TEMPLATE_IDS,
  CHECK_IN_TEMPLATE_IDS,
} from '~/functions/src/contracts/partnerEvents';
import { useRequest } from '~/hooks/useRequest';
import { useToday } from '~/hooks/useToday';
import { playSuccessHaptic } from '~/utils/haptics';
import { showToast } from '~/utils/toast';

import { PartnerErrorNotice } from './PartnerErrorNotice';
import { EVENT_ICONS, EVENT_TONES } from './templateIcons';

const MESSAGES = {
  checkIn: CHECK_IN_TEMPLATE_IDS.map((templateId) => ({ type: 'checkin' as const, templateId })),
  celebration: CELEBRATION_TEMPLATE_IDS.map((templateId) => ({
    type: 'celebration' as const,
    templateId,
  })),
};

export type PartnerEventKind = keyof typeof MESSAGES;
type Message = (typeof MESSAGES)[PartnerEventKind][number];

interface PartnerEventSheetProps {
  partnership: Partnership;
  kind: PartnerEventKind;
  onClose(): void;
}

/** Sends one of the fixed check-ins or celebrations. */
export function PartnerEventSheet({ partnership, kind, onClose }: PartnerEventSheetProps) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const today = useToday();
  const request = useRequest();
  const name = partnership.partnerName;

  async function sendMessage(message: Message, signal: AbortSignal) {
    const event = { ...message, partnershipId: partnership.id, localDate: today };
    await functionClient.callFunction('sendPartnerEvent', event, signal);
    playSuccessHaptic();
    showToast(t('together.sent', { name }));
    onClose();
  }

  return (
    <Sheet isOpen title={t(`together.${kind}.title`, { name })} onClose={onClose}>
      <AppText color="textMuted" className="text-center">
        {t(`together.${kind}.message`)}
      </AppText>
      <PartnerErrorNotice errorCode={request.errorCode} />
      <View>
        <ListGroup>
          {MESSAGES[kind].map((message) => (
            <ListRow
              key={message.templateId}
              icon={EVENT_ICONS[message.templateId]}
              tone={EVENT_TONES[message.type]}
              title={
                message.type === 'checkin'
                  ? t(`together.checkIn.templates.${message.templateId}`)
                  : t(`together.celebration.templates.${message.templateId}`)
              }
              trailingIcon={Send}
              isDisabled={request.isPending}
              onPress={() => request.run((signal) => sendMessage(message, signal))}
            />
          ))}
        </ListGroup>
        {request.isPending && (
          <View className="absolute inset-0">
            <LoadingState />
          </View>
        )}
      </View>
    </Sheet>
  );
}
