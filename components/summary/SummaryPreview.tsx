import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';

import type { SummaryDocument } from './summaryDocument';
import { SummarySectionView } from './SummarySectionView';

export function SummaryPreview({ document }: { document: SummaryDocument }) {
  return (
    <Card className="gap-5">
      <View className="gap-1 border-b-2 border-primary pb-3">
        <AppText role="heading" variant="heading" font="semibold">
          {document.title}
        </AppText>
        <AppText variant="secondary">{document.period}</AppText>
        <AppText variant="secondary" color="textMuted">
          {document.disclaimer}
        </AppText>
      </View>
      {document.sections.map((section) => (
        <SummarySectionView key={section.id} {...section} />
      ))}
    </Card>
  );
}
