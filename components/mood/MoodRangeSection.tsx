import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '~/components/common/SectionHeader';
import { SegmentedControl } from '~/components/common/SegmentedControl';

import { MoodTrendCard } from './MoodTrendCard';
import { MoodYearCard } from './MoodYearCard';

type MoodRange = 'week' | 'month' | 'year';

const DAY_COUNTS = { week: 7, month: 30 };

export function MoodRangeSection({ title, ranges }: { title: string; ranges: MoodRange[] }) {
  const { t } = useTranslation();
  const [range, setRange] = useState<MoodRange>('week');

  return (
    <>
      <SectionHeader title={title}>
        <SegmentedControl
          isCompact
          label={t('mood.chart.rangeLabel')}
          options={ranges.map((value) => ({ value, label: t(`mood.chart.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      </SectionHeader>
      {range === 'year' ? <MoodYearCard /> : <MoodTrendCard dayCount={DAY_COUNTS[range]} />}
    </>
  );
}
