import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Screen } from '~/components/common/Screen';
import { StepButtons } from '~/components/common/StepButtons';
import { StepProgress } from '~/components/common/StepProgress';
import { INSTRUMENTS } from '~/domain/instruments';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import type { Questionnaire } from '~/hooks/useQuestionnaire';

import { AnswerOption } from './AnswerOption';

/** A longer item is set smaller, so that its answers stay in view. */
const MAX_LARGE_ITEM_LENGTH = 60;

export function QuestionScreen({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation();
  const { instrument, itemIndex, isLastItem, selectedValue } = questionnaire;
  const { stem, items, options } = INSTRUMENTS[instrument];
  const item = items[itemIndex] ?? '';
  const isCompact = useIsShortScreen();
  useAnnouncement(item);

  return (
    <Screen
      // The key resets the scroll position and the screen reader's focus for each item.
      key={itemIndex}
      title={t(`assessments.instruments.${instrument}.shortName`)}
      exit="close"
      footer={
        <StepButtons
          onBack={itemIndex > 0 ? questionnaire.showPreviousPage : undefined}
          next={{
            label: t(isLastItem ? 'assessments.finish' : 'common.next'),
            isDisabled: selectedValue === undefined,
            onPress: questionnaire.showNextPage,
          }}
        />
      }
    >
      <StepProgress
        stepIndex={itemIndex}
        stepCount={items.length}
        label={t('assessments.question', { number: itemIndex + 1, total: items.length })}
      />
      <View className={`gap-2 ${isCompact ? 'my-0' : 'my-4'}`}>
        {stem ? <AppText color="textMuted">{stem}</AppText> : null}
        <AppText
          role="heading"
          variant={isCompact || item.length > MAX_LARGE_ITEM_LENGTH ? 'heading' : 'question'}
        >
          {item}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={item} className={isCompact ? 'gap-2' : 'gap-3'}>
        {options.map(({ label, value }) => (
          <AnswerOption
            key={value}
            label={label}
            isSelected={value === selectedValue}
            isCompact={isCompact}
            onSelect={() => questionnaire.selectAnswer(value)}
          />
        ))}
      </View>
    </Screen>
  );
}
