module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  // In tests a module loads when it is first used, as on a phone through Metro's inline requires.
  overrides: [
    {
      exclude: (file) => file?.includes('__tests__'),
      env: {
        test: {
          presets: [
            ['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }],
          ],
        },
      },
    },
  ],
};
