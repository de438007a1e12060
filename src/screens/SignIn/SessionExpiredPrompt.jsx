export function SessionExpiredPrompt() {
  return null;
}
