import { createURL } from 'expo-linking';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Sheet } from '~/components/common/Sheet';
import { COLORS } from '~/constants/theme';
import { useServices } from '~/context/ServicesContext';
import { formatInviteCode, type PendingInvite } from '~/functions/src/contracts/invites';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { useRequest } from '~/hooks/useRequest';
import { showToast } from '~/utils/toast';

import { PartnerErrorNotice } from './PartnerErrorNotice';
import { formatExpiryDate } from './partnerLabels';

// Scanners expect dark modules on a light background, also in the dark colour scheme.
const QR_CODE_COLORS = { color: COLORS.light.onMood, backgroundColor: COLORS.light.surface };

interface InviteSheetProps {
  invite: PendingInvite;
  onCancelInvite(code: string, signal: AbortSignal): Promise<void>;
  onClose(): void;
}

export function InviteSheet({ invite, onCancelInvite, onClose }: InviteSheetProps) {
  const { t } = useTranslation();
  const { textSharer } = useServices();
  const isShortScreen = useIsShortScreen();
  const cancellation = useRequest();
  const link = createURL('together/join', { queryParams: { code: invite.code } });
  const code = formatInviteCode(invite.code);
  const date = formatExpiryDate(invite);
  const share = useAsyncAction(
    () => textSharer.shareText(t('together.invite.shareMessage', { link, code, date })),
    () => showToast(t('together.invite.shareFailed'), 'danger'),
  );

  async function cancelInvite(signal: AbortSignal) {
    await onCancelInvite(invite.code, signal);
    showToast(t('together.invite.cancelled'));
  }

  return (
    <Sheet
      isOpen
      title={t('together.invite.title')}
      onClose={onClose}
      footer={
        <>
          <PartnerErrorNotice errorCode={cancellation.errorCode} />
          <Button icon={Share} label={t('together.invite.share')} onPress={share.run} />
          <Button
            variant="dangerText"
            size="compact"
            label={t('together.invite.cancel')}
            isPending={cancellation.isPending}
            onPress={() => cancellation.run(cancelInvite)}
          />
        </>
      }
    >
      <View className="items-center rounded-3xl bg-primaryTint p-4">
        <View
          accessible
          role="img"
          aria-label={t('together.invite.qrCode')}
          className="mb-3 rounded-2xl bg-onPrimary p-5"
        >
          <QRCode value={link} size={isShortScreen ? 120 : 180} {...QR_CODE_COLORS} />
        </View>
        <AppText selectable variant="title" className="text-center tracking-[2px]">
          {code}
        </AppText>
        <AppText variant="secondary" color="textMuted" className="text-center">
          {t('together.invite.validity', { date })}
        </AppText>
      </View>
      <AppText color="textMuted" className="text-center">
        {t('together.invite.message')}
      </AppText>
    </Sheet>
  );
}
