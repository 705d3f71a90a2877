import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { IconBadge } from '~/components/common/IconBadge';
import { Sheet } from '~/components/common/Sheet';
import { useServices } from '~/context/ServicesContext';

export type HealthErrorCode = 'unavailable' | 'unreadable';

interface HealthErrorSheetProps {
  errorCode: HealthErrorCode;
  onClose(): void;
}

export function HealthErrorSheet({ errorCode, onClose }: HealthErrorSheetProps) {
  const { t } = useTranslation();
  const { provider } = useServices().healthSource;

  return (
    <Sheet
      isOpen
      title={t(`health.problems.${errorCode}.title`)}
      illustration={
        <View className="pb-3">
          <IconBadge icon={HeartPulse} size={64} />
        </View>
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="textMuted" className="text-center">
        {t(`health.problems.${errorCode}.${provider}`)}
      </AppText>
    </Sheet>
  );
}
