import { View } from 'react-native';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  /** For example "Question 4 of 7". */
  label: string;
}

/** The top of a flow with one step a page. */
export function StepProgress({ stepIndex, stepCount, label }: StepProgressProps) {
  return (
    <View className="gap-2.5">
      <ProgressBar progress={(stepIndex + 1) / stepCount} label={label} />
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}
