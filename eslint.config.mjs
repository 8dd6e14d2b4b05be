import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer imports only from the layers after it. `hooks` and `components` may use each other. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['theme', 'i18n'],
  ['playback', 'reminders'],
  ['store'],
  ['data'],
  ['services'],
  ['domain'],
];
const FIRST_LAYER_WITHOUT_REACT = LAYERS.findIndex((layer) => layer.includes('playback'));

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'src/ must not import dev/, test/ or scripts/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\..*/native/',
  message: 'Only index.js imports services/native.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index loads every icon.',
};
const REACT_IMPORTS = {
  regex: '^(react|nativewind|@react-navigation)',
  message: 'This layer runs without React.',
};
const COMMON_IMPORT_RESTRICTIONS = [DEVELOPMENT_IMPORTS, NATIVE_ADAPTER_IMPORTS, ICON_INDEX_IMPORT];

function createLayerConfig(directories, layerIndex) {
  const patterns = [...COMMON_IMPORT_RESTRICTIONS];
  const earlierLayers = LAYERS.slice(0, layerIndex).flat();
  if (earlierLayers.length > 0) {
    patterns.push({
      caseSensitive: true,
      regex: `^(\\.\\./)+(${earlierLayers.join('|')})(/|$)`,
      message: `${directories.join(' and ')} must not import ${earlierLayers.join(', ')}.`,
    });
  }
  if (layerIndex >= FIRST_LAYER_WITHOUT_REACT && !directories.includes('services')) {
    patterns.push(REACT_IMPORTS);
  }
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const NOT_IN_HERMES = 'Hermes does not implement this built-in.';
const OFFLINE_ONLY = 'The app never uses the network.';

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['scripts/benchmark/pageProbes.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Text for users belongs in src/i18n/strings, in both languages.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: OFFLINE_ONLY,
        })),
        ...['crypto', 'structuredClone'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'fetch', message: OFFLINE_ONLY },
        { property: 'sendBeacon', message: OFFLINE_ONLY },
        { property: 'toSorted', message: NOT_IN_HERMES },
        { property: 'groupBy', message: NOT_IN_HERMES },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: NOT_IN_HERMES }),
        ),
      ],
    },
  },
  {
    files: ['src/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: COMMON_IMPORT_RESTRICTIONS },
      ],
    },
  },
  LAYERS.map(createLayerConfig),
);
