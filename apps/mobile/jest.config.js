/** Packages that publish only ES modules or JSX, which Jest must compile. */
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  '@?firebase',
  '@noble',
  '@scure',
  'lucide-react-native',
  'nanoevents',
  'p-limit',
  'pretty-bytes',
  'react-error-boundary',
  'thumbhash',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/{src,scripts}/**/*.test.{js,ts,tsx}'],
  transform: {
    '\\.(mjs|js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  // Several workers would each compile the same modules.
  maxWorkers: 1,
  // A worker grows with each file that it has run.
  workerIdleMemoryLimit: '1GB',
  // The first test to use a module also pays for compiling it.
  testTimeout: 300_000,
};
