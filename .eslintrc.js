/** Layers of `src/`, from the top. A layer imports only from those below it. */
const layers = [
  'navigation',
  'screens',
  'components/connected',
  'hooks',
  'core',
  'services',
  'platform',
];
const toPath = directory => `./src/${directory}`;

const layerZones = layers.slice(1).map((layer, index) => ({
  target: toPath(layer),
  from: layers.slice(0, index + 1).map(toPath),
}));

const testFiles = ['*.test.*', 'test/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['server', 'android', 'ios', 'src/services/generated', 'test-results'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'no-undef': 'off'},
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx', 'registerApp.tsx', 'index.js'],
      excludedFiles: testFiles,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: '.', from: ['./dev', './test', './server']},
              {
                target: ['components/*.{ts,tsx}', 'theme', 'utils'].map(toPath),
                from: layers.map(toPath),
              },
              ...layerZones,
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/hooks/useConfirmedAction.ts'],
      rules: {
        'no-restricted-properties': [
          'error',
          {property: 'askForConfirmation', message: 'Use useConfirmedAction.'},
        ],
      },
    },
    {files: testFiles, env: {jest: true, node: true}},
    {files: ['dev/preview/**', 'test/e2e/**', 'test/screenshots/**'], env: {browser: true}},
  ],
};
