const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** A feature may import only the features before it, so features form no cycle. */
const FEATURE_ORDER = [
  'routes',
  'premium',
  'incidents',
  'cameras',
  'alerts',
  'pharmacies',
  'flights',
  'plateaus',
  'planner',
  'traffic',
  'voice',
  'car',
  'home',
  'settings',
  'navigation',
];
const SHARED_DIRECTORIES = ['api', 'components', 'i18n', 'lib', 'services', 'stores', 'theme'];
const TEST_FILES = ['**/*.{spec,test}.{ts,tsx}', 'test/**', 'e2e/**'];

const importZones = [
  { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
  {
    target: SHARED_DIRECTORIES.map((name) => `./src/${name}`),
    from: ['./src/features', './src/app'],
  },
  { target: './src/features', from: './src/app' },
  {
    target: ['./src/api', './src/app', './src/components', './src/features'],
    from: './src/services/native',
  },
  ...FEATURE_ORDER.slice(0, -1).map((name, index) => ({
    target: `./src/features/${name}`,
    from: FEATURE_ORDER.slice(index + 1).map((laterName) => `./src/features/${laterName}`),
  })),
];

module.exports = defineConfig([
  globalIgnores([
    'build',
    'dev/dist',
    'server',
    'android',
    'ios',
    '**/.expo',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(assets|test)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These parse every imported package to repeat checks that `tsc` makes.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens one screen for a double tap.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-globals': ['error', 'document', 'localStorage', 'window'] },
  },
]);
