import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { DeleteButton } from '~/components/common/DeleteButton';
import { TextField } from '~/components/common/TextField';
import {
  isContactSection,
  MAX_SAFETY_PLAN_TEXT_LENGTH,
  type SafetyPlanSection,
} from '~/domain/safetyPlan';
import type { SafetyPlanForm } from '~/hooks/useSafetyPlanForm';
import { safetyPlanItemStore } from '~/stores/safetyPlan';

export function SafetyPlanItemForm({
  section,
  form,
}: {
  section: SafetyPlanSection;
  form: SafetyPlanForm;
}) {
  const { t } = useTranslation();
  const { fields, editedItem, invalidField, hasChanges, loadItem, updateFields, submitForm } = form;

  return (
    <>
      <TextField
        label={t(`safetyPlan.sections.${section}.fieldLabel`)}
        characterLimit={MAX_SAFETY_PLAN_TEXT_LENGTH}
        error={invalidField === 'text' ? t('safetyPlan.errors.text') : undefined}
        returnKeyType="done"
        value={fields.text}
        onChangeText={(text) => updateFields({ text })}
        onSubmitEditing={isContactSection(section) ? undefined : () => submitForm()}
      />
      {isContactSection(section) && (
        <TextField
          label={t('safetyPlan.phoneLabel')}
          inputMode="tel"
          error={invalidField === 'phoneNumber' ? t('safetyPlan.errors.phoneNumber') : undefined}
          value={fields.phoneNumber}
          onChangeText={(phoneNumber) => updateFields({ phoneNumber })}
        />
      )}
      <Button
        variant="outlined"
        size="compact"
        icon={editedItem ? Check : Plus}
        label={t(editedItem ? 'common.save' : 'safetyPlan.addItem')}
        isDisabled={!editedItem && !hasChanges}
        onPress={submitForm}
      />
      {editedItem && (
        <DeleteButton
          label={t('safetyPlan.delete.label')}
          dialogTitle={t('safetyPlan.delete.title')}
          dialogMessage={editedItem.text}
          onDelete={() => safetyPlanItemStore.remove([editedItem.id]).then(() => loadItem())}
        />
      )}
    </>
  );
}
