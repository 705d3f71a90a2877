import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { IconButton } from '~/components/common/IconButton';
import { PressableScale } from '~/components/common/PressableScale';
import { TONES } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { listAreaItems, type LifeArea, type LifeItem } from '~/domain/planner';
import { useRecords } from '~/hooks/useCollection';
import { lifeItemStore } from '~/stores/planner';

import { LIFE_AREA_BADGES, LIFE_ITEM_ICONS } from './lifeMapBadges';

interface LifeAreaCardProps {
  area: LifeArea;
  onSelect(item: LifeItem): void;
}

/** The ranked items of `area`. Renders nothing if it has none. */
export function LifeAreaCard({ area, onSelect }: LifeAreaCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const items = listAreaItems(useRecords(lifeItemStore), area);
  const { icon, tone } = LIFE_AREA_BADGES[area];
  const { foreground, background } = TONES[tone];
  const areaName = t(`planner.lifeMap.areas.${area}`);

  if (items.length === 0) return null;
  return (
    <View
      className="gap-2 rounded-3xl px-3 pb-3 pt-1.5"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="-mb-1 flex-row items-center gap-2.5 pl-2">
        <AppIcon icon={icon} color={foreground} />
        <AppText role="heading" variant="button" color={foreground} className="flex-1">
          {areaName}
        </AppText>
        <IconButton
          icon={Plus}
          color={foreground}
          label={t('planner.lifeMap.addToArea', { area: areaName })}
          onPress={() => router.navigate({ pathname: '/planner/life-item', params: { area } })}
        />
      </View>
      {items.map((item, index) => (
        <PressableScale
          key={item.id}
          aria-label={t('planner.lifeMap.itemLabel', {
            rank: index + 1,
            text: item.text,
            kind: t(`planner.lifeMap.kinds.${item.kind}`),
          })}
          onPress={() => onSelect(item)}
          className="flex-row items-center gap-3 rounded-2xl bg-surface p-3.5"
        >
          <AppText font="semibold" color={foreground} className="min-w-3 text-center">
            {index + 1}
          </AppText>
          <AppText className="flex-1">{item.text}</AppText>
          <AppIcon icon={LIFE_ITEM_ICONS[item.kind]} color={foreground} size={18} />
        </PressableScale>
      ))}
    </View>
  );
}
