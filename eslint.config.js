const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP = 'apps/mobile/src';
const RULES = 'packages/morning-rules/src';

// Each layer may import only those after it. Components sit above the hooks that they call.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'text',
  'services',
  'constants',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `${APP}/${layer}`,
  from: [...LAYERS.slice(0, index + 1), 'App.tsx'].map((above) => `${APP}/${above}`),
  message: `Imports point one way: ${LAYERS.join(' → ')} → rules.`,
}));

const shortcutsPastHooks = {
  target: ['navigation', 'screens', 'components'].map((layer) => `${APP}/${layer}`),
  from: [`${APP}/store`, `${APP}/services`],
  message: 'Reach stores and services through a hook.',
};

// Metro does not tree-shake, and these entry points each add hundreds of kilobytes.
const heavyEntryPoints = [
  'date-fns',
  'zod',
  'zod/mini',
  '@expo/vector-icons',
  '@expo-google-fonts/nunito',
].map((name) => ({ name, message: 'Import the one part that is needed, by its path.' }));

const serviceLibraries = [
  '@react-native-async-storage/async-storage',
  'expo-av',
  'expo-crypto',
  'expo-haptics',
  'expo-keep-awake',
].map((name) => ({ name, message: 'Only a service may use this library.' }));

const unguardedControls = {
  name: 'react-native',
  importNames: ['Pressable', 'Button', 'TouchableOpacity', 'TouchableWithoutFeedback'],
  message: 'Use Tappable, which ignores the stray half of a double tap.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist*/', '**/.expo/', 'apps/mobile/{ios,android}/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`, `${RULES}/**/*.ts`],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, shortcutsPastHooks] }],
      'no-restricted-imports': [
        'error',
        { paths: [...heavyEntryPoints, ...serviceLibraries, unguardedControls] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: [`${APP}/services/**`],
    rules: { 'no-restricted-imports': ['error', { paths: heavyEntryPoints }] },
  },
  {
    files: [`${RULES}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\./|date-fns/)', message: 'Rules use only date-fns, by path.' },
          ],
        },
      ],
    },
  },
]);
