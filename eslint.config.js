const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const folder = (name, message) => ({ regex: `(^|/)${name}/`, message });

const WHOLE_LIBRARIES = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  message: 'Import the one function or icon by its subpath: phone bundles are not tree-shaken.',
}));

/** Imports run one way: components → services → utils. */
const forbid = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { paths: WHOLE_LIBRARIES, patterns }] },
});

const noComponents = folder('components', 'Only components import components.');
const noServices = folder('services', 'This layer knows nothing of state or effects.');
const noStyles = folder('styles', 'Only components use styles.');
const noDevice = folder('device', 'Components reach the device through a service.');

const NOT_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'localeCompare'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((rule) => ({ ...rule, message: 'Missing or slow on Hermes.' }));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // The web build has no live bindings, which a cycle would need.
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error', 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['types/**'],
    // Declaration merging is an interface that only extends.
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  forbid(['src/components/**'], [noDevice]),
  forbid(
    ['src/components/ui/**'],
    [noServices, folder('(product|screens|navigation)', 'ui/ knows nothing of products.')],
  ),
  forbid(['src/services/**'], [noComponents, noStyles]),
  forbid(['src/styles/**'], [noComponents, noServices, folder('utils', 'Styles stand alone.')]),
  forbid(
    ['src/utils/**'],
    [
      noComponents,
      noServices,
      noStyles,
      { regex: '^@?(react|expo|zustand)', message: 'Rules are pure: no React and no device.' },
    ],
  ),
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules have no clock: take today or now as an argument.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**'],
    ignores: ['tests/browser/**'],
    languageOptions: { globals: globals.jest },
  },
]);
