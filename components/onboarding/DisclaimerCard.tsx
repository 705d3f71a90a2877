import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { CheckMark } from '~/components/common/CheckMark';
import { PressableScale } from '~/components/common/PressableScale';

interface DisclaimerCardProps {
  isAccepted: boolean;
  onChange(isAccepted: boolean): void;
}

export function DisclaimerCard({ isAccepted, onChange }: DisclaimerCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText variant="compact">{t('onboarding.disclaimer')}</AppText>
      <PressableScale
        role="checkbox"
        aria-checked={isAccepted}
        onPress={() => onChange(!isAccepted)}
        className="-mb-2 min-h-12 flex-row items-center gap-3"
      >
        <CheckMark shape="square" isChecked={isAccepted} />
        <AppText font="medium" className="shrink">
          {t('onboarding.accept')}
        </AppText>
      </PressableScale>
    </Card>
  );
}
