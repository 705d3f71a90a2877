import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/common/EmptyState';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { SectionHeader } from '~/components/common/SectionHeader';

import { listFindings } from './patternFindings';
import type { PatternTopic } from './patternTopics';

interface PatternHighlightsProps {
  topics: PatternTopic[];
  missingDayCount: number;
}

export function PatternHighlights({ topics, missingDayCount }: PatternHighlightsProps) {
  const { t } = useTranslation();
  const findings = listFindings(topics);

  if (findings.length > 0) {
    return (
      <>
        <SectionHeader title={t('patterns.findingsTitle')} />
        <ListGroup>
          {findings.map((finding, index) => (
            <RowContent key={index} {...finding} />
          ))}
        </ListGroup>
      </>
    );
  }
  if (missingDayCount > 0) {
    return (
      <EmptyState
        title={t('patterns.tooFewDays.title')}
        message={t('patterns.tooFewDays.message', { count: missingDayCount })}
        action={{
          label: t('patterns.tooFewDays.action'),
          onPress: () => router.navigate('/mood/check-in'),
        }}
      />
    );
  }
  return (
    <EmptyState
      expression="resting"
      title={t('patterns.noFindings.title')}
      message={t('patterns.noFindings.message')}
    />
  );
}
