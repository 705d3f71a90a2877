import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CloudRain from 'lucide-react-native/icons/cloud-rain';

import type { AssessmentResult } from '~/domain/assessments';
import { INSTRUMENTS, type InstrumentId } from '~/domain/instruments';

const INSTRUMENT_BADGES = {
  PHQ9: { icon: CloudRain, tone: 'info' },
  GAD7: { icon: Activity, tone: 'primary' },
  CBI: { icon: BatteryLow, tone: 'warning' },
} as const;

/** Returns the badge, title and subtitle of `instrument`. */
export function describeInstrument(instrument: InstrumentId) {
  return {
    ...INSTRUMENT_BADGES[instrument],
    title: t(`assessments.instruments.${instrument}.title`),
    subtitle: t('assessments.summary', {
      name: t(`assessments.instruments.${instrument}.shortName`),
      count: INSTRUMENTS[instrument].items.length,
    }),
  };
}

/** Returns each range of `instrument` with its name and limits as text. */
export function describeRanges(instrument: InstrumentId) {
  const { ranges } = INSTRUMENTS[instrument];
  return ranges.map(({ label, min, max }, index) => ({
    label,
    name: t(`assessments.ranges.${label}`),
    limits:
      max === undefined
        ? t('assessments.rangeBelow', { limit: ranges[index + 1]?.min })
        : t('assessments.rangeLimits', { min, max }),
  }));
}

/** Returns a phrase such as "Moderate anxiety symptoms". */
export function formatHeadline({
  instrument,
  rangeLabel,
}: Pick<AssessmentResult, 'instrument' | 'rangeLabel'>): string {
  return t(`assessments.instruments.${instrument}.headline`, {
    range: t(`assessments.ranges.${rangeLabel}`),
  });
}
