import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**'];

const ban = (regex, message) => ({ regex, message });
const packages = (...names) => `^(${names.join('|')})(/|$)`;

const DEV = ban(
  '^@hearthroll/dev(/|$)|^(\\.\\./)+(dev|e2e|bench)/',
  'Nothing that ships imports dev/.',
);
const NODE = ban(`^node:|^(${builtinModules.join('|')})$`, 'This code also runs on a phone.');
const REACT = ban('^(@?react-native|react$)', 'This code also runs outside React Native.');
const NATIVE = ban(
  `/specs/|${packages(
    '@notifee',
    '@react-native-(async-storage|camera-roll|clipboard|community|documents)',
    'react-native-(background-fetch|ble-plx|fs|keychain|localize|maps|share|video|zeroconf)',
  )}`,
  'Only src/platform/ imports native-only libraries.',
);
const ADAPTERS = ban('/platform(/(?!types$)|$)', 'Screens get the platform from <App platform>.');
const ICON_INDEX = {
  ...ban('^lucide-react-native$', 'Import icons singly: the index loads over 2,000 files.'),
  allowTypeImports: true,
};
const DISKS = ban('^node:fs', 'disks/ alone touches the disks.');
const KEYS = ban(packages('age-encryption'), 'vault/ alone touches keys.');
const MODELS = {
  ...ban(
    packages('onnxruntime-node', '@huggingface/transformers'),
    'Take these from vision/engines/onnx.ts, which turns telemetry and downloads off first.',
  ),
  allowTypeImports: true,
};

/** A later entry replaces an earlier one for the files that both name. */
const boundary = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV, MODELS, ...patterns] }],
  },
});

const NO_ENUMS = { selector: 'TSEnumDeclaration', message: 'Use a union of strings.' };
const NAMED_EXPORTS = { selector: 'ExportDefaultDeclaration', message: 'Use a named export.' };
const NO_COLOURS = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Take colours from the design tokens.',
};

const MODULE_MOCKS = ['mock', 'doMock'].map((property) => ({
  object: 'vi',
  property,
  message: 'Test files share their modules. Name this one *.mocked.test.ts to give it its own.',
}));

const message = 'React Native lacks this, though tests on Node have it.';
const lacks = (object, ...properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message }));

export default defineConfig(
  globalIgnores(['**/dist/', '.dev/', 'apps/mobile/{ios/,android/,src/platform/libraries.js}']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    ignores: ['**/*.{mocked,firebase}.*'],
    rules: { 'no-restricted-properties': ['error', ...MODULE_MOCKS] },
  },
  {
    files: ['{apps,packages,services}/*/src/**'],
    rules: { 'no-restricted-syntax': ['error', NO_ENUMS, NAMED_EXPORTS] },
  },
  {
    files: ['apps/mobile/src/**', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', NO_ENUMS, NAMED_EXPORTS, NO_COLOURS] },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...'Blob Buffer ReadableStream TextDecoder URL WebAssembly crypto document structuredClone window'
          .split(' ')
          .map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...lacks('AbortSignal', 'any', 'timeout'),
        ...lacks('Intl', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'),
        ...lacks(undefined, 'throwIfAborted', 'toSorted'),
      ],
    },
  },

  boundary(['{apps,packages,services}/**']),
  boundary(['packages/*/src/**'], NODE, REACT),
  boundary(['apps/mobile/src/**'], NODE, NATIVE, ADAPTERS, ICON_INDEX),
  boundary(['apps/mobile/src/platform/**'], NODE),
  boundary(['services/device/src/**'], DISKS, KEYS),
  boundary(['services/device/src/disks/**'], KEYS),
  boundary(['services/device/src/{vault/**,workers/passphrase.ts}'], DISKS),
);
