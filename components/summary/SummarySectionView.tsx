import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';

import { SummaryChartView } from './SummaryChartView';
import type { SummarySection } from './summaryDocument';
import type { SummaryRow } from './summarySections';

function SummaryRowView({ label, value, warning, detail, body }: SummaryRow) {
  return (
    <View accessible className="gap-0.5 border-t border-border pt-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="compact" font="medium" className="shrink">
          {label}
        </AppText>
        <AppText variant="compact" font="semibold">
          {value}
        </AppText>
      </View>
      {warning ? (
        <AppText variant="secondary" font="medium" color="danger">
          {warning}
        </AppText>
      ) : null}
      {detail ? (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      ) : null}
      {body ? (
        <AppText variant="compact" font="serif">
          {body}
        </AppText>
      ) : null}
    </View>
  );
}

export function SummarySectionView({ title, text, chart, rows }: SummarySection) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="button" font="semibold" color="accent">
        {title}
      </AppText>
      {text ? <AppText variant="compact">{text}</AppText> : null}
      {chart && <SummaryChartView chart={chart} />}
      {rows.map((row, index) => (
        <SummaryRowView key={index} {...row} />
      ))}
    </View>
  );
}
