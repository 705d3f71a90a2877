import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { GroupLabel } from '~/components/common/GroupLabel';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { Screen } from '~/components/common/Screen';
import { TextLink } from '~/components/common/TextLink';
import { ResourceRow } from '~/components/resources/ResourceRow';
import { ToolRow } from '~/components/tools/ToolRow';
import { selectAdvice, findPreviousResult, type AssessmentResult } from '~/domain/assessments';
import { INSTRUMENTS } from '~/domain/instruments';
import type { Unsaved } from '~/domain/records';
import { useRecords } from '~/hooks/useCollection';
import { assessmentResultStore } from '~/stores/assessmentResults';
import { navigateBack } from '~/utils/navigation';

import { openInstrumentPage } from './assessmentNavigation';
import { SafetyGuidance } from './SafetyGuidance';
import { ScoreCard } from './ScoreCard';
import { ScoreChangeRow } from './ScoreChangeRow';

interface ResultScreenProps {
  result: Unsaved<AssessmentResult>;
  /** Present while the result could not be saved. */
  onRetrySave?(): void;
  deleteButton?: ReactNode;
}

export function ResultScreen({ result, onRetrySave, deleteButton }: ResultScreenProps) {
  const { t } = useTranslation();
  const previous = findPreviousResult(useRecords(assessmentResultStore), result);
  const { citation, followUpThreshold } = INSTRUMENTS[result.instrument];

  return (
    <Screen
      title={t('assessments.result.title')}
      exit="close"
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      {result.selfHarmFlag && <SafetyGuidance />}
      {onRetrySave && (
        <InlineNotice
          tone="warning"
          message={t('assessments.result.saveFailed')}
          action={{ label: t('common.retry'), onPress: onRetrySave }}
        />
      )}
      <ScoreCard result={result} />
      <InlineNotice
        title={t('assessments.result.disclaimer')}
        message={t(`assessments.result.advice.${selectAdvice(result)}`, {
          threshold: followUpThreshold,
        })}
      />
      <ListGroup>
        {/* A lower total must not read as good news beside a self-harm answer. */}
        {previous && !result.selfHarmFlag && (
          <ScoreChangeRow total={result.total} previous={previous} />
        )}
        <ToolRow toolId="summary" />
        <ResourceRow resourceId="findingHelp" />
      </ListGroup>
      <View className="gap-1">
        <GroupLabel title={t('assessments.source')} />
        <AppText variant="secondary" color="textMuted">
          {citation}
        </AppText>
        <TextLink
          label={t('assessments.result.aboutLink')}
          onPress={() => openInstrumentPage('about', result.instrument)}
        />
      </View>
      {deleteButton}
    </Screen>
  );
}
