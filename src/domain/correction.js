export const CORRECTION_REASONS = ['miscount', 'damage', 'found', 'other'];
export const MAX_NOTE_LENGTH = 200;

/** @returns {'noteMissing' | 'noteTooLong' | null} */
export function findNoteError({ reason, note }) {
  // The server counts code points.
  const length = Array.from(note.trim()).length;
  if (length > MAX_NOTE_LENGTH) {
    return 'noteTooLong';
  }
  return reason === 'other' && length === 0 ? 'noteMissing' : null;
}
