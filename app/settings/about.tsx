import Constants from 'expo-constants';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { GroupLabel } from '~/components/common/GroupLabel';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { Mascot } from '~/components/common/Mascot';
import { RowContent } from '~/components/common/RowContent';
import { Screen } from '~/components/common/Screen';

const PRIVACY_TOPICS = [
  { id: 'device', icon: Smartphone, tone: 'primary' },
  { id: 'backup', icon: CloudOff, tone: 'warning' },
  { id: 'tracking', icon: EyeOff, tone: 'success' },
  { id: 'account', icon: UserRound, tone: 'info' },
  { id: 'chat', icon: MessageCircle, tone: 'primary' },
  { id: 'partners', icon: UsersRound, tone: 'warning' },
  { id: 'health', icon: HeartPulse, tone: 'success' },
] as const;

export default function AboutRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.about.title')}>
      <Card variant="record" className="items-center">
        <Mascot size={96} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText color="textMuted" className="text-center">
          {t('onboarding.tagline')}
        </AppText>
        <AppText variant="label" color="textMuted" className="mt-1">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </Card>
      <InlineNotice
        title={t('settings.about.disclaimerTitle')}
        message={t('onboarding.disclaimer')}
      />
      <GroupLabel title={t('settings.about.privacyTitle')} />
      <ListGroup>
        {PRIVACY_TOPICS.map(({ id, icon, tone }) => (
          <RowContent
            key={id}
            icon={icon}
            tone={tone}
            title={t(`settings.about.privacy.${id}.title`)}
            subtitle={t(`settings.about.privacy.${id}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
