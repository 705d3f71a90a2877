import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';

import { RestoreRow } from '~/components/backup/RestoreRow';
import { GroupLabel } from '~/components/common/GroupLabel';
import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { PageHeading } from '~/components/common/PageHeading';
import { Screen } from '~/components/common/Screen';
import { IMPORT_SOURCES } from '~/domain/import/importFile';

const SOURCE_BADGES = {
  daylio: { icon: Smile, tone: 'success' },
  pixy: { icon: Grid3x3, tone: 'warning' },
  loop: { icon: Repeat, tone: 'info' },
} as const;

export default function ImportRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('dataImport.header')}>
      <PageHeading title={t('dataImport.title')} message={t('dataImport.message')} />
      <ListGroup>
        <RestoreRow />
      </ListGroup>
      <GroupLabel title={t('dataImport.otherApps')} />
      <ListGroup>
        {IMPORT_SOURCES.map((source) => (
          <LinkRow
            key={source}
            {...SOURCE_BADGES[source]}
            title={t(`dataImport.sources.${source}.name`)}
            subtitle={t(`dataImport.sources.${source}.subtitle`)}
            href={{ pathname: '/settings/import-file', params: { source } }}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
