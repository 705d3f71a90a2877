import { useState } from 'react';

import {
  findInvalidField,
  normalizeSafetyPlanFields,
  type SafetyPlanFields,
  type SafetyPlanItem,
  type SafetyPlanSection,
} from '~/domain/safetyPlan';
import { safetyPlanItemStore } from '~/stores/safetyPlan';
import { createId } from '~/utils/ids';

import { useAsyncAction } from './useAsyncAction';
import { useLeaveGuard } from './useLeaveGuard';

export type SafetyPlanForm = ReturnType<typeof useSafetyPlanForm>;

function getFields(item: SafetyPlanItem | undefined): SafetyPlanFields {
  return { text: item?.text ?? '', phoneNumber: item?.phoneNumber ?? '' };
}

/** The form that adds an item to `section`, or edits one of its items. */
export function useSafetyPlanForm(section: SafetyPlanSection) {
  const [editedItem, setEditedItem] = useState<SafetyPlanItem>();
  const originalFields = getFields(editedItem);
  const [fields, setFields] = useState(originalFields);
  const [invalidField, setInvalidField] = useState<keyof SafetyPlanFields>();
  const hasChanges =
    fields.text.trim() !== originalFields.text ||
    fields.phoneNumber.trim() !== originalFields.phoneNumber;
  const guard = useLeaveGuard(hasChanges);

  /** Shows `item` in the form. Without one, it clears the form. */
  function loadItem(item?: SafetyPlanItem) {
    setEditedItem(item);
    setFields(getFields(item));
    setInvalidField(undefined);
  }

  function updateFields(changes: Partial<SafetyPlanFields>) {
    setFields((current) => ({ ...current, ...changes }));
    setInvalidField(undefined);
  }

  const submission = useAsyncAction(async (onSubmitted?: () => void) => {
    if (hasChanges) {
      const field = findInvalidField(fields);
      if (field) return setInvalidField(field);
      const item = editedItem ?? { id: createId(), createdAt: new Date().toISOString(), section };
      await safetyPlanItemStore.save({ ...item, ...normalizeSafetyPlanFields(fields) });
    }
    loadItem();
    onSubmitted?.();
  });

  return {
    fields,
    editedItem,
    invalidField,
    hasChanges,
    guard,
    loadItem,
    updateFields,
    /** Saves any changes and clears the form. It calls `onSubmitted` only if nothing is unsaved. */
    submitForm: submission.run,
  };
}
