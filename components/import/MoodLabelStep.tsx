import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlowStepScreen, type FlowStepProps } from '~/components/backup/FlowStepScreen';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ListGroup } from '~/components/common/ListGroup';
import { Mascot } from '~/components/common/Mascot';
import { MOOD_SCORES, type MoodScore } from '~/domain/mood';

interface MoodLabelStepProps extends FlowStepProps {
  label: string;
  entryCount: number;
  value: MoodScore | undefined;
  onChange(score: MoodScore): void;
}

/** No score is preselected, so an unknown label never gets one that the user did not choose. */
export function MoodLabelStep({ label, entryCount, value, onChange, ...step }: MoodLabelStepProps) {
  const { t } = useTranslation();
  const title = t('dataImport.questions.moodTitle', { label });

  return (
    <FlowStepScreen
      {...step}
      title={title}
      message={t('dataImport.questions.moodMessage', { count: entryCount })}
      next={{ ...step.next, isDisabled: value === undefined }}
    >
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {MOOD_SCORES.map((score) => (
            <ChoiceRow
              key={score}
              role="radio"
              leading={<Mascot expression={score} size={40} />}
              title={t(`mood.scores.${score}`)}
              isSelected={score === value}
              onPress={() => onChange(score)}
            />
          ))}
        </ListGroup>
      </View>
    </FlowStepScreen>
  );
}
