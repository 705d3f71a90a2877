import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';

export function RestoreRow() {
  const { t } = useTranslation();

  return (
    <LinkRow
      icon={ArchiveRestore}
      tone="primary"
      title={t('backup.restore.title')}
      subtitle={t('backup.restore.subtitle')}
      href="/settings/restore"
    />
  );
}
