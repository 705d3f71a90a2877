import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '~/components/common/ListGroup';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextLink } from '~/components/common/TextLink';
import type { LibraryTopic } from '~/domain/library';
import { loadLibraryItems } from '~/domain/libraryContent';
import { listTopicPreview } from '~/domain/librarySearch';

import { LibraryItemRow } from './LibraryItemRow';

const PREVIEW_ITEM_COUNT = 4;

export function TopicSection({ topic }: { topic: LibraryTopic }) {
  const { t } = useTranslation();
  const title = t(`library.topics.${topic}`);

  return (
    <View className="gap-3 pb-3">
      <SectionHeader title={title}>
        <TextLink
          label={t('library.seeAll')}
          accessibilityLabel={t('library.seeAllInTopic', { topic: title })}
          onPress={() => router.push({ pathname: '/library', params: { topic } })}
        />
      </SectionHeader>
      <ListGroup>
        {listTopicPreview(loadLibraryItems(), topic, PREVIEW_ITEM_COUNT).map((item) => (
          <LibraryItemRow key={item.id} item={item} />
        ))}
      </ListGroup>
    </View>
  );
}
