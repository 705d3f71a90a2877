import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { ChipScroller } from '~/components/common/ChipScroller';
import { IconBadge } from '~/components/common/IconBadge';
import { LeadAction } from '~/components/common/LeadAction';
import { SectionHeader } from '~/components/common/SectionHeader';
import { PAGE_GUTTER } from '~/constants/theme';

import { AiDisclaimer } from './AiDisclaimer';
import { STARTERS } from './starters';

const MIN_CARD_WIDTH = 168;
/** Leaves the edge of the next card visible at 320 pt. */
const MAX_CARD_WIDTH = 272;
const CARD_GAP = 10;

export function ConversationStarters() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = Math.min(MIN_CARD_WIDTH * Math.max(1, fontScale), MAX_CARD_WIDTH);
  const hasTwoColumns = 2 * (cardWidth + PAGE_GUTTER) + CARD_GAP <= width;

  const cards = STARTERS.map(({ id, icon, tone }) => (
    <View key={id} className="grow" style={{ width: cardWidth }}>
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
  ));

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
      {hasTwoColumns ? (
        <View className="flex-row flex-wrap gap-2.5">{cards}</View>
      ) : (
        <ChipScroller>{cards}</ChipScroller>
      )}
    </>
  );
}
