import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { describeLastExport } from '~/components/backup/exportLabels';
import { LinkRow } from '~/components/common/LinkRow';
import type { Tone } from '~/constants/theme';
import { useSingleton } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { exportStatusStore } from '~/stores/exportStatus';

export function ExportRow({ title, tone }: { title?: string; tone?: Tone }) {
  const { t } = useTranslation();
  const today = useToday();
  const status = useSingleton(exportStatusStore);

  return (
    <LinkRow
      icon={Share}
      tone={tone}
      title={title ?? t('backup.row')}
      subtitle={describeLastExport(status, today)}
      href="/settings/export"
    />
  );
}
