import Download from 'lucide-react-native/icons/download';
import Repeat from 'lucide-react-native/icons/repeat';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { SectionHeader } from '~/components/common/SectionHeader';

const STEPS = [
  { id: 'breathing', icon: Wind, tone: 'info', href: '/tools/breathing' },
  { id: 'habit', icon: Repeat, tone: 'success', href: '/habits/edit' },
  { id: 'history', icon: Download, tone: 'warning', href: '/settings/import' },
] as const;

export function FirstSteps() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('today.firstSteps.title')} />
      <ListGroup>
        {STEPS.map(({ id, icon, tone, href }) => (
          <LinkRow
            key={id}
            icon={icon}
            tone={tone}
            title={t(`today.firstSteps.${id}.title`)}
            subtitle={t(`today.firstSteps.${id}.subtitle`)}
            href={href}
          />
        ))}
      </ListGroup>
    </>
  );
}
