import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import type { RowContentProps } from '~/components/common/RowContent';
import { usePatterns } from '~/hooks/usePatterns';

import { listFindings } from './patternFindings';
import { listPatternTopics } from './patternTopics';

/** Opens Patterns. It shows the past year's largest finding, if there is one. */
export function PatternsLink() {
  const { t } = useTranslation();
  const report = usePatterns('year');
  const finding = report && listFindings(listPatternTopics(report))[0];
  const defaultRow: RowContentProps = {
    icon: ChartNoAxesColumn,
    tone: 'primary',
    title: t('patterns.title'),
    subtitle: report?.missingDayCount
      ? t('patterns.link.needsDays', { count: report.missingDayCount })
      : t('patterns.link.subtitle'),
  };

  return (
    <ListGroup>
      <LinkRow {...(finding ?? defaultRow)} href="/mood/patterns" />
    </ListGroup>
  );
}
