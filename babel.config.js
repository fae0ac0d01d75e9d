module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // The inlining plugin replaces every process.env expression, so it applies to src/config only.
  overrides: api.env('test')
    ? []
    : [{ test: './src/config', plugins: ['transform-inline-environment-variables'] }],
});
