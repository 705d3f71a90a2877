import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconBadge } from '~/components/common/IconBadge';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { SectionHeader } from '~/components/common/SectionHeader';
import { useRecord, useSingleton } from '~/hooks/useCollection';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { useToday } from '~/hooks/useToday';
import { healthSettingsStore, healthSummaryStore } from '~/stores/health';

import { HEALTH_METRICS } from './healthMetrics';

/** Today's totals. Renders only while health summaries are on. */
export function HealthCard() {
  const { t } = useTranslation();
  const { isEnabled } = useSingleton(healthSettingsStore);
  const summary = useRecord(healthSummaryStore, useToday());
  const isTextLarge = useIsTextLarge();

  if (!isEnabled) return null;
  return (
    <>
      <SectionHeader title={t('health.cardTitle')} />
      {summary ? (
        <Card variant="record" className="flex-row flex-wrap gap-y-4">
          {HEALTH_METRICS.map(({ metric, icon, tone, formatValue }) => {
            const value = summary[metric];
            if (value === undefined) return null;
            return (
              <View
                key={metric}
                accessible
                className={`flex-row items-center gap-2 ${isTextLarge ? 'w-full' : 'w-1/2'}`}
              >
                <IconBadge icon={icon} tone={tone} />
                <View className="shrink">
                  <AppText font="semibold">{formatValue(value)}</AppText>
                  <AppText variant="label" color="textMuted">
                    {t(`health.metrics.${metric}`)}
                  </AppText>
                </View>
              </View>
            );
          })}
        </Card>
      ) : (
        <ListGroup>
          <RowContent
            icon={HeartPulse}
            tone="primary"
            title={t('health.noTotals.title')}
            subtitle={t('health.noTotals.subtitle')}
          />
        </ListGroup>
      )}
    </>
  );
}
