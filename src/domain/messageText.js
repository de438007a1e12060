export const MAX_MESSAGE_LENGTH = 200;

/** Returns `text` as the server stores it. */
export function normalizeMessageText(text) {
  return text.trim().normalize('NFC');
}

/** Counts code points, as the server does. `text.length` would count most emoji twice. */
export function getMessageLength(text) {
  return Array.from(normalizeMessageText(text)).length;
}

export function isValidMessageText(text) {
  const length = getMessageLength(text);
  return length > 0 && length <= MAX_MESSAGE_LENGTH;
}
