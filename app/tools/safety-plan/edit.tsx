import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '~/components/common/DiscardDialog';
import { Screen } from '~/components/common/Screen';
import { StepButtons } from '~/components/common/StepButtons';
import { StepProgress } from '~/components/common/StepProgress';
import { SafetyPlanSectionEditor } from '~/components/safetyPlan/SafetyPlanSectionEditor';
import {
  SAFETY_PLAN_SECTIONS,
  SAFETY_PLAN_STEPS,
  type SafetyPlanSection,
} from '~/domain/safetyPlan';
import { useRecords } from '~/hooks/useCollection';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { useSafetyPlanForm } from '~/hooks/useSafetyPlanForm';
import { safetyPlanItemStore } from '~/stores/safetyPlan';
import { navigateBack } from '~/utils/navigation';

/** Edits the section in the `section` parameter. Without one, it leads through every section. */
export default function EditSafetyPlanRoute() {
  const { t } = useTranslation();
  const navigateWhenFocused = useNavigateWhenFocused();
  const params = useLocalSearchParams();
  const onlySection = SAFETY_PLAN_SECTIONS.find((name) => name === params.section);
  const [section, setSection] = useState<SafetyPlanSection>(onlySection ?? 'warningSigns');
  const items = useRecords(safetyPlanItemStore).filter((item) => item.section === section);
  const form = useSafetyPlanForm(section);

  const sections = onlySection ? [onlySection] : SAFETY_PLAN_SECTIONS;
  const index = sections.indexOf(section);
  const previousSection = sections[index - 1];
  const nextSection = sections[index + 1];
  const nextLabel = t(items.length > 0 || form.hasChanges ? 'common.next' : 'safetyPlan.skip');

  function showNextPage() {
    if (nextSection) return setSection(nextSection);
    form.guard.allowLeaving();
    navigateWhenFocused(navigateBack);
  }

  return (
    <Screen
      key={section}
      title={t('safetyPlan.title')}
      exit="close"
      footer={
        <StepButtons
          onBack={previousSection && (() => form.submitForm(() => setSection(previousSection)))}
          next={{
            label: nextSection ? nextLabel : t('common.done'),
            onPress: () => form.submitForm(showNextPage),
          }}
        />
      }
    >
      {!onlySection && (
        <StepProgress
          stepIndex={index}
          stepCount={sections.length}
          label={
            nextSection
              ? t('common.step', { number: index + 1, total: SAFETY_PLAN_STEPS.length })
              : t('safetyPlan.lastPage')
          }
        />
      )}
      <SafetyPlanSectionEditor section={section} items={items} form={form} />
      <DiscardDialog guard={form.guard} />
    </Screen>
  );
}
