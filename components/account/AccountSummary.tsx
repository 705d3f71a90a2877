import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Mascot } from '~/components/common/Mascot';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { useSession } from '~/hooks/useSession';

/** A card that says who is signed in. `children` trail the text. */
export function AccountSummary({ onPress, children }: PropsWithChildren<{ onPress?(): void }>) {
  const { t } = useTranslation();
  const { status, user } = useSession();
  const isTextLarge = useIsTextLarge();
  const isAnonymous = status === 'signedOut';

  return (
    <Card variant="record" className="flex-row items-center gap-3" onPress={onPress}>
      {!isTextLarge && <Mascot size={52} />}
      <View className="flex-1">
        <AppText font="medium">
          {isAnonymous ? t('account.card.anonymousTitle') : t('account.card.title')}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {isAnonymous
            ? t('account.card.anonymousSubtitle')
            : (user?.email ?? user?.phoneNumber ?? t('account.card.signedIn'))}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
