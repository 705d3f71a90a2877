import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/common/ListRow';
import { roundAssessmentScore, type AssessmentResult } from '~/domain/assessments';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDate } from '~/utils/dateFormats';

import { openInstrumentPage } from './assessmentNavigation';

const DIRECTION_BADGES = {
  lower: { icon: TrendingDown, tone: 'success' },
  same: { icon: MoveRight, tone: 'info' },
  higher: { icon: TrendingUp, tone: 'info' },
} as const;

function getDirection(difference: number): keyof typeof DIRECTION_BADGES {
  if (difference === 0) return 'same';
  return difference < 0 ? 'lower' : 'higher';
}

export function ScoreChangeRow({ total, previous }: { total: number; previous: AssessmentResult }) {
  const { t } = useTranslation();
  const today = useToday();
  const difference = roundAssessmentScore(
    roundAssessmentScore(total) - roundAssessmentScore(previous.total),
  );
  const direction = getDirection(difference);

  return (
    <ListRow
      {...DIRECTION_BADGES[direction]}
      title={t(`assessments.result.change.${direction}`, { difference: Math.abs(difference) })}
      subtitle={t('assessments.result.previous', {
        total: roundAssessmentScore(previous.total),
        date: formatRelativeDate(previous.localDate, today),
      })}
      onPress={() => openInstrumentPage('history', previous.instrument)}
    />
  );
}
