const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const productionFiles = ['index.tsx', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}'];
const intlApisAbsentFromHermes = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'server',
    'src/api/generated',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    // tsc already checks imported names, and these rules parse every imported package to do so.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...productionFiles, 'dev/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: productionFiles,
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...intlApisAbsentFromHermes.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement this API.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Put browser behaviour behind a service and hand it in from dev/.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\.?/)+(dev|test|e2e)(/|$)',
              message: 'Production code must not import development or test code.',
            },
          ],
          paths: [
            ...['@expo/vector-icons', '@expo-google-fonts/onest', 'date-fns'].map((name) => ({
              name,
              message: 'Import by subpath: the package root adds every module to the bundle.',
            })),
            {
              name: 'zod',
              message:
                "Import 'zod/v3': the default entry adds 0.5 MB of unused code to the bundle.",
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: "Use the app's dialog.",
            },
          ],
        },
      ],
    },
  },
]);
