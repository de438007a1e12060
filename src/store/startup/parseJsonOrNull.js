/** For stored values that the user can enter again, whose damage must not block the outbox. */
export function parseJsonOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
