import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { GroupLabel } from '~/components/common/GroupLabel';
import { RadioChips } from '~/components/common/RadioChips';
import { TextField } from '~/components/common/TextField';
import type { HabitDraft } from '~/domain/habitDraft';
import { MAX_TITLE_LENGTH } from '~/domain/titles';

const REWARD_STREAKS = [3, 7, 14, 21, 30, 60, 100];

interface HabitRewardFieldsProps {
  draft: HabitDraft;
  onChange(changes: Partial<HabitDraft>): void;
}

export function HabitRewardFields({ draft, onChange }: HabitRewardFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <GroupLabel title={t('habits.editor.rewardGroup')} />
      <TextField
        label={t('habits.editor.rewardLabel')}
        placeholder={t('habits.editor.rewardPlaceholder')}
        autoCapitalize="none"
        characterLimit={MAX_TITLE_LENGTH}
        value={draft.reward ?? ''}
        onChangeText={(reward) => onChange({ reward })}
      />
      {draft.reward ? (
        <>
          <AppText variant="secondary" font="medium">
            {t('habits.editor.rewardStreak')}
          </AppText>
          <RadioChips
            label={t('habits.editor.rewardStreak')}
            options={REWARD_STREAKS.map((count) => ({
              value: count,
              label: t('habits.editor.dayCount', { count }),
            }))}
            value={draft.rewardStreak}
            onChange={(rewardStreak) => onChange({ rewardStreak })}
          />
        </>
      ) : null}
    </>
  );
}
