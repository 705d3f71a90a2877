import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { SectionHeader } from '~/components/common/SectionHeader';
import type { LibraryItem } from '~/domain/library';
import { formatHostname } from '~/domain/libraryCitations';
import { useOpenLibraryLink } from '~/hooks/useOpenLibraryLink';

export function ItemSummary({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const openLink = useOpenLibraryLink();
  const { caveat } = item;

  return (
    <>
      <SectionHeader title={t('library.item.premises')} />
      {item.premises.map((premise) => (
        <AppText key={premise}>{premise}</AppText>
      ))}
      <SectionHeader
        title={t(item.type === 'profile' ? 'library.item.facts' : 'library.item.takeaways')}
      />
      <ListGroup>
        {item.takeaways.map((takeaway, index) => (
          <View key={takeaway} accessible className="flex-row items-start gap-3 py-3.5">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primaryTint">
              <AppText variant="secondary" font="semibold" color="accent">
                {index + 1}
              </AppText>
            </View>
            <AppText className="flex-1 pt-0.5">{takeaway}</AppText>
          </View>
        ))}
      </ListGroup>
      {caveat && (
        <InlineNotice
          title={t('library.item.caveat')}
          message={caveat.text}
          action={{
            label: t('library.item.caveatSource', { hostname: formatHostname(caveat.url) }),
            onPress: () => openLink(caveat.url),
          }}
        />
      )}
    </>
  );
}
