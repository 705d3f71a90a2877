import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconBadge } from '~/components/common/IconBadge';
import { LeadAction } from '~/components/common/LeadAction';
import { SectionHeader } from '~/components/common/SectionHeader';

import { AiDisclaimer } from './AiDisclaimer';
import { STARTERS } from './starters';

const MIN_CARD_WIDTH = 155;

export function ConversationStarters() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <>
      <LeadAction
        title={t('chat.start.title')}
        subtitle={t('chat.start.subtitle')}
        onPress={() => router.navigate('/talk/new')}
      />
      <View className="-mb-1 mt-1">
        <AiDisclaimer />
      </View>
      <SectionHeader title={t('chat.starters.title')} />
      <View className="flex-row flex-wrap gap-2.5">
        {STARTERS.map(({ id, icon, tone }) => (
          <View key={id} className="shrink grow" style={{ flexBasis: MIN_CARD_WIDTH * fontScale }}>
            <Card
              className="grow flex-row items-center gap-2.5"
              onPress={() => router.navigate(`/talk/new?starter=${id}`)}
            >
              <IconBadge icon={icon} tone={tone} />
              <AppText variant="compact" font="medium" className="flex-1">
                {t(`chat.starters.${id}.title`)}
              </AppText>
            </Card>
          </View>
        ))}
      </View>
    </>
  );
}
