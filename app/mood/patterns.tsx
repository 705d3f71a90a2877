import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { PatternSections } from '~/components/patterns/PatternSections';
import { PATTERN_RANGES, type PatternRange } from '~/domain/patternsInput';
import { usePatterns } from '~/hooks/usePatterns';

export default function PatternsRoute() {
  const { t } = useTranslation();
  const [range, setRange] = useState<PatternRange>('year');
  // The spinner renders before the calculation, which takes long for many years.
  const deferredRange = useDeferredValue(range);
  const report = usePatterns(deferredRange);

  return (
    <Screen title={t('patterns.title')}>
      <SegmentedControl
        label={t('patterns.rangeLabel')}
        options={PATTERN_RANGES.map((value) => ({ value, label: t(`patterns.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <UnreadableDataNotice />
      {report && range === deferredRange ? <PatternSections report={report} /> : <LoadingState />}
    </Screen>
  );
}
