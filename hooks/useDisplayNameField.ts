import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '~/functions/src/contracts/users';

/** The state of a TextField for the name that partners see. It shows `currentName` until edited. */
export function useDisplayNameField(currentName: string) {
  const { t } = useTranslation();
  const [editedName, setEditedName] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = editedName ?? currentName;
  const result = displayNameSchema.safeParse(value);
  const issueKey = result.error?.issues[0]?.message;
  const messages: Record<string, string> = t('together.name.errors', { returnObjects: true });

  /** Returns the trimmed name, or shows the error and returns undefined. */
  function validateName(): string | undefined {
    setIsSubmitted(true);
    return result.data;
  }

  return {
    validateName,
    fieldProps: {
      label: t('together.name.label'),
      hint: t('together.name.hint'),
      error: isSubmitted && issueKey ? messages[issueKey] : undefined,
      characterLimit: MAX_DISPLAY_NAME_LENGTH,
      autoCapitalize: 'words' as const,
      autoCorrect: false,
      value,
      onChangeText: setEditedName,
    },
  };
}
