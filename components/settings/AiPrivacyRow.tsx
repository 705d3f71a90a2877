export function AiPrivacyRow() {
  return null;
}
