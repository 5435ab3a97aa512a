const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** From top to bottom. A layer may import only itself and the layers after it. */
const LAYERS = [
  ['test'],
  ['dev', 'tools'],
  ['index.tsx', 'Root.tsx'],
  ['app'],
  ['components'],
  ['hooks', 'providers'],
  ['platform'],
  ['store'],
  ['services'],
  ['content', 'locales', 'assets'],
  ['constants'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'tools/.cache/', 'ios/', 'android/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['store', 'services'], from: 'assets' },
            {
              target: 'tools',
              from: ['app', 'components', 'hooks', 'providers', 'platform', 'store'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['services/**', 'store/**', 'constants/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@?expo)', message: 'This layer must run in plain Node.' }] },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
