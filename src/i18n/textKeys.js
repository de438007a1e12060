export const QUANTITY_ERROR_KEYS = {
  negative: 'keypad.errors.negative',
  notWhole: 'keypad.errors.notWhole',
  repeatedDecimalSign: 'keypad.errors.repeatedDecimalSign',
  tooLarge: 'keypad.errors.tooLarge',
  tooPrecise: 'keypad.errors.tooPrecise',
};

export const CORRECTION_REASON_KEYS = {
  miscount: 'corrections.reasons.miscount',
  damage: 'corrections.reasons.damage',
  found: 'corrections.reasons.found',
  other: 'corrections.reasons.other',
};

export const NOTE_ERROR_KEYS = {
  noteMissing: 'corrections.errors.noteMissing',
  noteTooLong: 'corrections.errors.noteTooLong',
};
