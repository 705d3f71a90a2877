import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/common/EmptyState';

import { FactList, type Fact } from './FactList';

interface SignInPromptProps {
  title: string;
  message: string;
  facts: readonly Fact[];
}

/** What an anonymous user sees in place of a feature that needs an account. */
export function SignInPrompt({ title, message, facts }: SignInPromptProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={title}
      message={message}
      action={{ label: t('common.signIn'), onPress: () => router.navigate('/sign-in') }}
    >
      <FactList facts={facts} />
    </EmptyState>
  );
}
