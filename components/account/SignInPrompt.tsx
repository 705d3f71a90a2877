import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { FactList, type Fact } from '~/components/common/FactList';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

interface SignInPromptProps {
  title: string;
  message: string;
  facts: readonly Fact[];
}

/** What an anonymous user sees in place of a feature that needs an account. */
export function SignInPrompt({ title, message, facts }: SignInPromptProps) {
  const { t } = useTranslation();
  // On a short screen the button precedes the facts, so that it is visible without scrolling.
  const isButtonFirst = useIsShortScreen();
  const action = { label: t('common.signIn'), onPress: () => router.navigate('/sign-in') };

  return (
    <EmptyState title={title} message={message} action={isButtonFirst ? undefined : action}>
      {isButtonFirst && <Button {...action} />}
      <FactList facts={facts} />
    </EmptyState>
  );
}
