import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { RowContent } from '~/components/common/RowContent';
import { Tag } from '~/components/common/Tag';

import { MeanScoreBar } from './MeanScoreBar';
import { describeMissingFinding, listFindings } from './patternFindings';
import type { PatternTopic } from './patternTopics';

export function PatternCard({ topic }: { topic: PatternTopic }) {
  const { t } = useTranslation();
  const { icon, tone, title, subtitle = t('patterns.scale'), bars } = topic;
  const findings = listFindings([topic]);
  const findingSamples = topic.comparisons
    .filter(({ status }) => status === 'finding')
    .map(({ group }) => group);

  return (
    <Card className="gap-2.5">
      <View className="-mb-2 -mt-3">
        <RowContent icon={icon} tone={tone} title={title} subtitle={subtitle} />
      </View>
      {bars.map((bar) => (
        <MeanScoreBar key={bar.label} {...bar} isFinding={findingSamples.includes(bar.sample)} />
      ))}
      <View className="mt-1 flex-row flex-wrap gap-2 border-t border-border pt-3">
        {findings.map((finding) => (
          <Tag key={finding.title} icon={Sparkles} label={finding.title} />
        ))}
        {findings.length === 0 && (
          <AppText variant="secondary" color="textMuted" className="shrink">
            {describeMissingFinding(topic)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
