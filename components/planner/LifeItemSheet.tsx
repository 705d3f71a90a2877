import { router, type Href } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { Sheet } from '~/components/common/Sheet';
import { Tag } from '~/components/common/Tag';
import { listAreaItems, type LifeItem } from '~/domain/planner';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useRecords } from '~/hooks/useCollection';
import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { lifeItemStore, moveLifeItem } from '~/stores/planner';

import { LIFE_AREA_BADGES, LIFE_ITEM_ICONS } from './lifeMapBadges';

/** The actions of one life item, and the goals and habits that were made from it. */
export function LifeItemSheet({ item, onClose }: { item: LifeItem; onClose(): void }) {
  const { t } = useTranslation();
  const sourceId = `lifeItem:${item.id}`;
  const areaItems = listAreaItems(useRecords(lifeItemStore), item.area);
  const goals = useRecords(goalStore).filter((goal) => goal.sourceId === sourceId);
  const habits = useRecords(habitStore).filter((habit) => habit.sourceId === sourceId);
  const move = useAsyncAction((offset: number) => moveLifeItem(item, offset).then(onClose));

  function openRoute(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet
      isOpen
      title={item.text}
      onClose={onClose}
      illustration={
        <View className="pb-2">
          <Tag
            icon={LIFE_ITEM_ICONS[item.kind]}
            tone={LIFE_AREA_BADGES[item.area].tone}
            label={t(`planner.lifeMap.kinds.${item.kind}`)}
          />
        </View>
      }
    >
      <Button
        icon={Target}
        label={t('planner.lifeMap.makeGoal')}
        onPress={() => openRoute({ pathname: '/goals/edit', params: { sourceId } })}
      />
      <Button
        icon={Repeat}
        variant="outlined"
        label={t('planner.lifeMap.makeHabit')}
        onPress={() => openRoute({ pathname: '/habits/edit', params: { sourceId } })}
      />
      <ListGroup>
        {goals.map(({ id, title }) => (
          <ListRow
            key={id}
            icon={Target}
            title={title}
            subtitle={t('planner.lifeMap.linkedGoal')}
            onPress={() => openRoute(`/goals/${id}`)}
          />
        ))}
        {habits.map(({ id, title }) => (
          <ListRow
            key={id}
            icon={Repeat}
            title={title}
            subtitle={t('planner.lifeMap.linkedHabit')}
            onPress={() => openRoute(`/habits/${id}`)}
          />
        ))}
        {areaItems[0]?.id !== item.id && (
          <ListRow
            icon={ArrowUp}
            title={t('planner.lifeMap.moveUp')}
            trailingIcon={null}
            onPress={() => move.run(-1)}
          />
        )}
        {areaItems.at(-1)?.id !== item.id && (
          <ListRow
            icon={ArrowDown}
            title={t('planner.lifeMap.moveDown')}
            trailingIcon={null}
            onPress={() => move.run(1)}
          />
        )}
        <ListRow
          icon={Pencil}
          title={t('common.edit')}
          onPress={() => openRoute({ pathname: '/planner/life-item', params: { id: item.id } })}
        />
      </ListGroup>
    </Sheet>
  );
}
