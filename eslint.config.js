const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['lib', 'theme', 'ports', 'db', 'adapters', 'services', 'state', 'components', 'app'];

/** The other layers that each directory of src may import. */
const ALLOWED_IMPORTS = {
  lib: [],
  theme: [],
  ports: ['lib'],
  db: ['lib', 'ports'],
  adapters: ['lib', 'ports'],
  services: ['lib', 'ports', 'db'],
  state: ['lib', 'ports', 'db', 'services'],
  components: ['lib', 'theme', 'ports', 'db', 'services', 'state'],
  app: ['lib', 'theme', 'ports', 'db', 'services', 'state', 'components'],
};

const layerZones = LAYERS.map((layer) => ({
  target: `./src/${layer}`,
  from: LAYERS.filter((other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other)).map(
    (other) => `./src/${other}`,
  ),
}));

// Metro bundles a whole package when its root is imported.
const packageRootImports = [
  { name: 'date-fns', message: 'Import the function from its own module, such as date-fns/addDays.' },
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
];

const methodsMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it on every platform.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['index.ts', '{src,server}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./server', './dev', './test'] },
            { target: './server', from: ['./src', './dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...methodsMissingInHermes],
      'no-restricted-imports': ['error', { paths: packageRootImports }],
    },
  },
  {
    files: ['src/{lib,db,services}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packageRootImports,
          patterns: [{ regex: '^@?(react|expo)($|[-/])', message: 'This layer runs without React or Expo.' }],
        },
      ],
    },
  },
]);
