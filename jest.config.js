module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@reduxjs|react-redux|immer)/)',
  ],
  fakeTimers: { enableGlobally: true },
  testTimeout: 60000,
};
