import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { InlineNotice } from '~/components/common/InlineNotice';
import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import type { PatternReport } from '~/hooks/usePatterns';

import { PatternCard } from './PatternCard';
import { PatternHighlights } from './PatternHighlights';
import { listPatternTopics } from './patternTopics';

export function PatternSections({ report }: { report: PatternReport }) {
  const { t } = useTranslation();
  const topics = listPatternTopics(report);
  const topicsWithData = topics.filter(({ bars }) =>
    bars.some(({ sample }) => sample.dayCount > 0),
  );
  const hasHabits = report.patterns.habits.length > 0;

  return (
    <>
      <PatternHighlights topics={topics} missingDayCount={report.missingDayCount} />
      <InlineNotice title={t('patterns.caveat.title')} message={t('patterns.caveat.message')} />
      {topicsWithData.map((topic) => (
        <PatternCard key={topic.id} topic={topic} />
      ))}
      {!(hasHabits && report.hasHealthTotals) && (
        <>
          <GroupLabel title={t('patterns.more.title')} />
          <ListGroup>
            {!hasHabits && (
              <LinkRow
                icon={Repeat}
                tone="success"
                title={t('patterns.more.habit.title')}
                subtitle={t('patterns.more.habit.subtitle')}
                href="/habits/edit"
              />
            )}
            {!report.hasHealthTotals && (
              <ListRow
                icon={HeartPulse}
                tone="info"
                title={t('patterns.more.health.title')}
                subtitle={t('patterns.more.health.subtitle')}
                onPress={() => router.dismissTo('/you')}
              />
            )}
          </ListGroup>
        </>
      )}
    </>
  );
}
