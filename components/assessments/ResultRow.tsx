import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { roundAssessmentScore, type AssessmentResult } from '~/domain/assessments';
import { INSTRUMENTS } from '~/domain/instruments';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDate } from '~/utils/dateFormats';

import { formatHeadline } from './assessmentLabels';

/** A result with a self-harm answer shows safety guidance instead of its range. */
export function ResultRow({ result }: { result: AssessmentResult }) {
  const { t } = useTranslation();
  const today = useToday();
  const href = { pathname: '/assessments/result', params: { id: result.id } };
  const score = t('assessments.history.score', {
    date: formatRelativeDate(result.localDate, today),
    total: roundAssessmentScore(result.total),
    max: INSTRUMENTS[result.instrument].scoring.max,
  });

  if (!result.selfHarmFlag)
    return <LinkRow title={formatHeadline(result)} subtitle={score} href={href} />;
  return (
    <LinkRow
      icon={LifeBuoy}
      tone="danger"
      title={t('assessments.safety.title')}
      subtitle={`${t('assessments.safety.summary')}\n${score}`}
      href={href}
    />
  );
}
