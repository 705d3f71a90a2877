import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { Screen } from '~/components/common/Screen';
import { AccountCard } from '~/components/settings/AccountCard';
import { AiPrivacyRow } from '~/components/settings/AiPrivacyRow';
import { AppearanceRow } from '~/components/settings/AppearanceRow';
import { AppLockRow } from '~/components/settings/AppLockRow';
import { ExportRow } from '~/components/settings/ExportRow';
import { HealthRow } from '~/components/settings/HealthRow';
import { RegionRow } from '~/components/settings/RegionRow';

export default function SettingsRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.tabs.you')} exit="none">
      <AccountCard />

      <GroupLabel title={t('settings.groups.privacy')} />
      <ListGroup>
        <AiPrivacyRow />
        <AppLockRow />
        <HealthRow />
      </ListGroup>

      <GroupLabel title={t('settings.groups.support')} />
      <ListGroup>
        <LinkRow icon={UsersRound} title={t('settings.rows.together')} href="/together" />
        <LinkRow icon={Bell} title={t('settings.rows.reminders')} href="/settings/reminders" />
        <LinkRow icon={FileText} title={t('settings.rows.summary')} href="/settings/summary" />
        <RegionRow />
      </ListGroup>

      <GroupLabel title={t('settings.groups.data')} />
      <ListGroup>
        <ExportRow />
        <LinkRow icon={Download} title={t('settings.rows.import')} href="/settings/import" />
        <LinkRow
          icon={Trash}
          title={t('settings.rows.deleteData')}
          href="/settings/delete-data"
          isDestructive
        />
      </ListGroup>

      <GroupLabel title={t('settings.groups.app')} />
      <ListGroup>
        <AppearanceRow />
        <LinkRow icon={Info} title={t('settings.about.title')} href="/settings/about" />
      </ListGroup>
    </Screen>
  );
}
