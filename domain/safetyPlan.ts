import { z } from 'zod';

import { instantSchema, recordSchema } from './records';

/** In the order in which they are tried in a crisis. */
export const SAFETY_PLAN_STEPS = [
  'warningSigns',
  'soloCoping',
  'distractions',
  'supporters',
  'professionals',
  'surroundings',
] as const;
export const SAFETY_PLAN_SECTIONS = [...SAFETY_PLAN_STEPS, 'reasons'] as const;
export const MAX_SAFETY_PLAN_TEXT_LENGTH = 300;

const CONTACT_SECTIONS: SafetyPlanSection[] = ['distractions', 'supporters', 'professionals'];
const MIN_PHONE_DIGIT_COUNT = 3;
const MAX_PHONE_DIGIT_COUNT = 15;
/** Dialling drops these characters, which would call a different number. */
const UNDIALLABLE_CHARACTER = /[a-z#*,;]/i;
/** As in "+44 (0)20". The zero is not dialled after a country code. */
const OPTIONAL_TRUNK_PREFIX = /(\+\d+)\s*\(0\)\s*/;

export const safetyPlanItemSchema = recordSchema.extend({
  createdAt: instantSchema,
  section: z.enum(SAFETY_PLAN_SECTIONS),
  text: z.string().min(1),
  phoneNumber: z.string().optional(),
});

export type SafetyPlanItem = z.infer<typeof safetyPlanItemSchema>;
export type SafetyPlanSection = SafetyPlanItem['section'];

export interface SafetyPlanFields {
  text: string;
  phoneNumber: string;
}

export function isContactSection(section: SafetyPlanSection): boolean {
  return CONTACT_SECTIONS.includes(section);
}

function isDiallable(phoneNumber: string): boolean {
  const digitCount = phoneNumber.replace(/\D/g, '').length;
  return (
    digitCount >= MIN_PHONE_DIGIT_COUNT &&
    digitCount <= MAX_PHONE_DIGIT_COUNT &&
    !UNDIALLABLE_CHARACTER.test(phoneNumber)
  );
}

export function findInvalidField({
  text,
  phoneNumber,
}: SafetyPlanFields): keyof SafetyPlanFields | undefined {
  if (text.trim() === '' || text.length > MAX_SAFETY_PLAN_TEXT_LENGTH) return 'text';
  if (phoneNumber.trim() !== '' && !isDiallable(phoneNumber)) return 'phoneNumber';
  return undefined;
}

export function normalizeSafetyPlanFields({
  text,
  phoneNumber,
}: SafetyPlanFields): Pick<SafetyPlanItem, 'text' | 'phoneNumber'> {
  return {
    text: text.trim(),
    phoneNumber: phoneNumber.replace(OPTIONAL_TRUNK_PREFIX, '$1 ').trim() || undefined,
  };
}
