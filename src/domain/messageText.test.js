import cases from '../../dev/testing/messageTextCases.json';
import { getMessageLength, isValidMessageText } from './messageText';

// The server's tests read the same cases.
test.each(cases)('$name has the length $length', ({ text, length }) => {
  expect(getMessageLength(text)).toBe(length);
});

test.each([
  [0, false],
  [1, true],
  [200, true],
  [201, false],
])('the validity of %i characters is %s', (length, expected) => {
  expect(isValidMessageText('📦'.repeat(length))).toBe(expected);
});
