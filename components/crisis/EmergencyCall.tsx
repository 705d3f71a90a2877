import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineNotice } from '~/components/common/InlineNotice';
import type { CrisisRegion } from '~/domain/crisisLines';

import { CallButton } from './CallButton';

export function EmergencyCall({ region }: { region: CrisisRegion | undefined }) {
  const { t } = useTranslation();

  if (!region) {
    return (
      <InlineNotice
        tone="danger"
        icon={Phone}
        title={t('crisis.unlisted.emergencyTitle')}
        message={t('crisis.unlisted.emergencyMessage')}
      />
    );
  }
  return (
    <View>
      <CallButton variant="danger" phoneNumber={region.emergency.dial} />
      {region.emergency.alternatives.map((phoneNumber) => (
        <CallButton
          key={phoneNumber}
          variant="dangerText"
          size="compact"
          label={t('crisis.callAlternative', { number: phoneNumber })}
          phoneNumber={phoneNumber}
        />
      ))}
    </View>
  );
}
