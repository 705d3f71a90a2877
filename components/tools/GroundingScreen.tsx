import Coffee from 'lucide-react-native/icons/coffee';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { StepButtons } from '~/components/common/StepButtons';
import { StepProgress } from '~/components/common/StepProgress';

import { GroundingStep, type GroundingStepProps } from './GroundingStep';

const STEPS: GroundingStepProps[] = [
  { sense: 'see', itemCount: 5, icon: Eye, tone: 'info' },
  { sense: 'touch', itemCount: 4, icon: Hand, tone: 'success' },
  { sense: 'hear', itemCount: 3, icon: Ear, tone: 'primary' },
  { sense: 'smell', itemCount: 2, icon: Flower2, tone: 'warning' },
  { sense: 'taste', itemCount: 1, icon: Coffee, tone: 'info' },
];

export function GroundingScreen({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  const footer = step ? (
    <StepButtons
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      next={{ label: t('common.next'), onPress: () => setStepIndex(stepIndex + 1) }}
    />
  ) : (
    <>
      <Button label={t('common.done')} onPress={onClose} />
      <Button
        variant="outlined"
        label={t('grounding.finished.repeat')}
        onPress={() => setStepIndex(0)}
      />
    </>
  );

  return (
    <Screen title={t('grounding.title')} exit="close" onExit={onClose} footer={footer}>
      {step ? (
        <>
          <StepProgress
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            label={t('common.step', { number: stepIndex + 1, total: STEPS.length })}
          />
          <GroundingStep key={step.sense} {...step} />
        </>
      ) : (
        <PageState
          expression="resting"
          title={t('grounding.finished.title')}
          message={t('grounding.finished.message')}
        />
      )}
    </Screen>
  );
}
