import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Tag } from '~/components/common/Tag';
import { TextLink } from '~/components/common/TextLink';
import { listEnabledCategories } from '~/domain/aiConsent';
import { useAiConsent } from '~/hooks/useAiConsent';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { PayloadSheet } from './PayloadSheet';

/** The enabled context categories, and the link to the exact text. */
export function ContextBar({ threadId, draftText }: { threadId: string; draftText: string }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const categories = listEnabledCategories(useAiConsent());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-row items-center gap-3">
      {!isTextLarge && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="items-center gap-1.5"
        >
          <AppText variant="secondary" color="textMuted">
            {t(`chat.payload.${categories.length > 0 ? 'sharing' : 'nothingShared'}`)}
          </AppText>
          {categories.map((category) => (
            <Tag key={category} label={t(`chat.categories.${category}.title`)} />
          ))}
        </ScrollView>
      )}
      <TextLink label={t('chat.payload.open')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <PayloadSheet
          threadId={threadId}
          draftText={draftText}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
