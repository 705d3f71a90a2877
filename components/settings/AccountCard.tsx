import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AccountSummary } from '~/components/account/AccountSummary';
import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { useSession } from '~/hooks/useSession';

export function AccountCard() {
  const { t } = useTranslation();
  const isAnonymous = useSession().status === 'signedOut';

  return (
    <AccountSummary onPress={() => router.navigate(isAnonymous ? '/sign-in' : '/settings/account')}>
      {isAnonymous ? (
        <AppText font="medium" color="accent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('common.signIn')}
        </AppText>
      ) : (
        <AppIcon icon={ChevronRight} color="textMuted" size={18} />
      )}
    </AccountSummary>
  );
}
