import { router } from 'expo-router';
import { useState } from 'react';

import {
  buildAssessmentResult,
  hasSelfHarmAnswer,
  type AssessmentResult,
} from '~/domain/assessments';
import { INSTRUMENTS, type InstrumentId } from '~/domain/instruments';
import type { Unsaved } from '~/domain/records';
import { assessmentResultStore } from '~/stores/assessmentResults';
import { createId } from '~/utils/ids';

import { useAsyncAction } from './useAsyncAction';
import { useLeaveGuard } from './useLeaveGuard';

export type Questionnaire = ReturnType<typeof useQuestionnaire>;

/** Collects the answers to `instrument`. `result` is available even if its write fails. */
export function useQuestionnaire(instrument: InstrumentId) {
  const [resultId] = useState(createId);
  const [answers, setAnswers] = useState<number[]>([]);
  const [itemIndex, setItemIndex] = useState(0);
  const [result, setResult] = useState<Unsaved<AssessmentResult>>();
  const [saveStatus, setSaveStatus] = useState<'unsaved' | 'saved' | 'failed'>('unsaved');
  const guard = useLeaveGuard(answers.length > 0 && saveStatus !== 'saved');
  const isLastItem = itemIndex === INSTRUMENTS[instrument].items.length - 1;

  const save = useAsyncAction(
    async (unsavedResult: Unsaved<AssessmentResult>) => {
      await assessmentResultStore.save(unsavedResult);
      setSaveStatus('saved');
    },
    () => setSaveStatus('failed'),
  );

  function submitAnswers(finalAnswers: number[]) {
    const newResult = buildAssessmentResult(resultId, instrument, finalAnswers, new Date());
    setResult(newResult);
    void save.run(newResult);
  }

  function selectAnswer(value: number) {
    const newAnswers = [...answers];
    newAnswers[itemIndex] = value;
    setAnswers(newAnswers);
    if (!hasSelfHarmAnswer(instrument, newAnswers)) return;

    router.navigate('/crisis?reason=assessment');
    // The self-harm item is the last one, so `newAnswers` is complete.
    submitAnswers(newAnswers);
  }

  return {
    instrument,
    itemIndex,
    isLastItem,
    selectedValue: answers[itemIndex],
    result,
    hasSaveFailed: saveStatus === 'failed',
    guard,
    selectAnswer,
    showPreviousPage: () => setItemIndex(itemIndex - 1),
    showNextPage: () => (isLastItem ? submitAnswers(answers) : setItemIndex(itemIndex + 1)),
    saveResult: save.run,
  };
}
