import { useTranslation } from 'react-i18next';

import { FlowStepScreen, type FlowStepProps } from '~/components/backup/FlowStepScreen';
import { WeekdayField } from '~/components/habits/WeekdayField';
import type { ImportedHabit } from '~/domain/import/loop';

interface WeekdaysStepProps extends FlowStepProps {
  habit: ImportedHabit;
  days: number[];
  onChange(days: number[]): void;
}

export function WeekdaysStep({ habit, days, onChange, ...step }: WeekdaysStepProps) {
  const { t } = useTranslation();
  const { repetitionCount: count, intervalDays } = habit.frequency;

  return (
    <FlowStepScreen
      {...step}
      title={t('dataImport.questions.weekdaysTitle', { title: habit.title })}
      message={t('dataImport.questions.weekdaysMessage', { count, intervalDays })}
      next={{ ...step.next, isDisabled: days.length === 0 }}
    >
      <WeekdayField days={days} onChange={onChange} />
    </FlowStepScreen>
  );
}
