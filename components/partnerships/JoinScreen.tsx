import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { PromptCard } from '~/components/common/PromptCard';
import { Screen } from '~/components/common/Screen';
import { TextField } from '~/components/common/TextField';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
} from '~/functions/src/contracts/invites';
import { useInvitePreview } from '~/hooks/useInvitePreview';

import { InvitePreviewScreen } from './InvitePreviewScreen';
import { PartnerErrorNotice } from './PartnerErrorNotice';

/** `linkedCode` is the normalised code of a deep link. */
export function JoinScreen({ linkedCode }: { linkedCode: string | undefined }) {
  const { t } = useTranslation();
  const [text, setText] = useState(linkedCode ? formatInviteCode(linkedCode) : '');
  const [isMalformed, setIsMalformed] = useState(false);
  const { preview, errorCode, isPending, loadPreview, clearPreview } = useInvitePreview(linkedCode);

  function handleChange(newText: string) {
    setText(newText);
    setIsMalformed(false);
    clearPreview();
  }

  function handleSubmit() {
    const code = inviteCodeSchema.safeParse(text).data;
    if (code) loadPreview(code);
    else setIsMalformed(true);
  }

  if (preview) return <InvitePreviewScreen {...preview} />;
  return (
    <Screen
      title={t('together.join.title')}
      footer={
        <Button label={t('together.join.submit')} isPending={isPending} onPress={handleSubmit} />
      }
    >
      <PromptCard
        icon={UsersRound}
        tone="primary"
        title={t('together.join.heading')}
        message={t('together.join.message')}
      >
        <TextField
          label={t('together.join.label')}
          hint={t('together.join.hint')}
          error={
            isMalformed ? t('together.join.invalid', { length: INVITE_CODE_LENGTH }) : undefined
          }
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          value={text}
          onChangeText={handleChange}
          onSubmitEditing={handleSubmit}
        />
      </PromptCard>
      <PartnerErrorNotice errorCode={errorCode} />
    </Screen>
  );
}
