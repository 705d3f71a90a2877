import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '~/components/backup/FileCard';
import {
  BASE_STEP_COUNT,
  FlowStepScreen,
  type FlowStepProps,
} from '~/components/backup/FlowStepScreen';
import { ProgressStep } from '~/components/backup/ProgressStep';
import { RecordCounts } from '~/components/backup/RecordCounts';
import { suggestWeekdays } from '~/domain/import/habitRecords';
import { findUnknownMoodLabels } from '~/domain/import/moodEntries';
import type { MoodScore } from '~/domain/mood';
import type { ImportAnswers, ImportPlan } from '~/stores/dataImport';
import { navigateBack } from '~/utils/navigation';

import { countImportChanges, describeDateRange } from './importLabels';
import { MoodLabelStep } from './MoodLabelStep';
import { SkippedRows } from './SkippedRows';
import { WeekdaysStep } from './WeekdaysStep';

interface ImportReviewProps {
  fileName: string;
  plan: ImportPlan;
  /** Set while the plan is being written. The answers are kept for a retry. */
  progress?: number;
  hasWriteFailed: boolean;
  onImport(answers: ImportAnswers): void;
  onBack(): void;
}

/** The preview, then one page for each unknown mood label and each habit without weekdays. */
export function ImportReview({
  fileName,
  plan,
  progress,
  hasWriteFailed,
  onImport,
  onBack,
}: ImportReviewProps) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const [scoresByLabel, setScoresByLabel] = useState(new Map<string, MoodScore>());
  const [weekdaysByHabitId, setWeekdaysByHabitId] = useState(new Map<string, number[]>());

  const header = t('dataImport.header');
  if (progress !== undefined) {
    return (
      <ProgressStep header={header} title={t('dataImport.progressTitle')} progress={progress} />
    );
  }

  const labels = findUnknownMoodLabels(plan.newEntries);
  const habits = plan.newHabits.filter(({ needsWeekdays }) => needsWeekdays);
  const questionCount = labels.length + habits.length;
  const handleImport = () => onImport({ scoresByLabel, weekdaysByHabitId });
  const step: FlowStepProps = {
    header,
    hasWriteFailed,
    hasAnswers: scoresByLabel.size + weekdaysByHabitId.size > 0,
    stepIndex: pageIndex + 1,
    stepCount: BASE_STEP_COUNT + questionCount,
    onBack: pageIndex === 0 ? onBack : () => setPageIndex(pageIndex - 1),
    next:
      pageIndex < questionCount
        ? { label: t('common.next'), onPress: () => setPageIndex(pageIndex + 1) }
        : { label: t('dataImport.action'), onPress: handleImport },
  };

  const label = labels[pageIndex - 1];
  if (label !== undefined) {
    return (
      <MoodLabelStep
        key={label}
        {...step}
        label={label}
        entryCount={plan.newEntries.filter(({ moodLabel }) => moodLabel === label).length}
        value={scoresByLabel.get(label)}
        onChange={(score) => setScoresByLabel(new Map(scoresByLabel).set(label, score))}
      />
    );
  }

  const habit = habits[pageIndex - 1 - labels.length];
  if (habit) {
    return (
      <WeekdaysStep
        key={habit.id}
        {...step}
        habit={habit}
        days={weekdaysByHabitId.get(habit.id) ?? suggestWeekdays(habit)}
        onChange={(days) => setWeekdaysByHabitId(new Map(weekdaysByHabitId).set(habit.id, days))}
      />
    );
  }

  const counts = countImportChanges(plan);
  const hasChanges = Object.values(counts).some((count) => count > 0);
  return (
    <FlowStepScreen
      {...step}
      title={hasChanges ? t('dataImport.preview.title') : t('backup.flow.nothingNew')}
      next={hasChanges ? step.next : { label: t('common.done'), onPress: navigateBack }}
    >
      <FileCard fileName={fileName} subtitle={describeDateRange(plan.parsedImport)} />
      <RecordCounts
        counts={counts}
        subtitles={{ journalEntries: t('dataImport.preview.longNotes') }}
        unchangedCount={plan.unchangedCount}
      />
      <SkippedRows source={plan.source} rows={plan.parsedImport.skippedRows} />
    </FlowStepScreen>
  );
}
