import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroup } from '~/components/common/ListGroup';
import { Screen } from '~/components/common/Screen';
import { ResourceRow } from '~/components/resources/ResourceRow';

export default function ResourcesRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('resources.title')}>
      <AppText color="textMuted">{t('resources.intro')}</AppText>
      <GroupLabel title={t('resources.groups.now')} />
      <ListGroup>
        <ResourceRow resourceId="panicAttack" />
        <ResourceRow resourceId="suicidalThoughts" />
      </ListGroup>
      <GroupLabel title={t('resources.groups.ongoing')} />
      <ListGroup>
        <ResourceRow resourceId="findingHelp" />
        <ResourceRow resourceId="firstAppointment" />
        <ResourceRow resourceId="supportingSomeone" />
      </ListGroup>
      <AppText variant="secondary" color="textMuted">
        {t('resources.disclaimer')}
      </AppText>
    </Screen>
  );
}
