module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['TALLYBIN_SERVER_URL'] },
    ],
  ],
};
