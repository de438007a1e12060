jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React and the root saga report defects through console.error, so any call fails its test.
let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const { calls } = consoleErrorSpy.mock;
  consoleErrorSpy.mockRestore();
  jest.clearAllTimers();
  expect(calls).toEqual([]);
});
