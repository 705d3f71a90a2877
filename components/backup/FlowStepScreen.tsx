import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/common/Button';
import { DiscardDialog } from '~/components/common/DiscardDialog';
import { InlineNotice } from '~/components/common/InlineNotice';
import { PageHeading } from '~/components/common/PageHeading';
import { Screen } from '~/components/common/Screen';
import { StepButtons } from '~/components/common/StepButtons';
import { StepProgress } from '~/components/common/StepProgress';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';

/** File selection, preview and result. */
export const BASE_STEP_COUNT = 3;

export interface FlowStepProps {
  header: string;
  stepIndex: number;
  stepCount?: number;
  hasWriteFailed?: boolean;
  /** Leaving the flow then asks first. */
  hasAnswers?: boolean;
  next: ButtonProps;
  onBack?(): void;
}

/** One page of a restore or an import. */
export function FlowStepScreen({
  header,
  title,
  message,
  stepIndex,
  stepCount = BASE_STEP_COUNT,
  hasWriteFailed,
  hasAnswers = false,
  next,
  onBack,
  children,
}: PropsWithChildren<FlowStepProps & { title: string; message?: string }>) {
  const { t } = useTranslation();
  const leaveGuard = useLeaveGuard(hasAnswers);
  useAnnouncement(hasWriteFailed ? t('backup.flow.writeFailed.title') : title);

  return (
    <Screen title={header} exit="close" footer={<StepButtons onBack={onBack} next={next} />}>
      <StepProgress
        stepIndex={stepIndex}
        stepCount={stepCount}
        label={t('common.step', { number: stepIndex + 1, total: stepCount })}
      />
      {hasWriteFailed && (
        <InlineNotice
          tone="danger"
          title={t('backup.flow.writeFailed.title')}
          message={t('backup.flow.writeFailed.message')}
        />
      )}
      <PageHeading title={title} message={message} />
      {children}
      <DiscardDialog guard={leaveGuard} />
    </Screen>
  );
}
