const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/context', 'src/services', 'src/lib'];
const PRODUCTION_PATHS = ['index.ts', 'app', 'src', 'modules'];

const layerZones = LAYERS.slice(1).flatMap((target, index) =>
  LAYERS.slice(0, index + 1).map((from) => ({
    target,
    from,
    except: ['./api/generated/types.gen.ts', './api/generated/zod.gen.ts'],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
);

const toolingZone = {
  target: PRODUCTION_PATHS,
  from: ['dev', 'test', 'benchmarks', 'scripts', 'server'],
  message: 'Production code imports no tooling and nothing from the server.',
};

const MISSING_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
];

module.exports = defineConfig(
  globalIgnores(['server/', 'ios/', 'android/', '**/dist/', '**/.expo/', 'src/services/api/generated/']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript makes these checks without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, toolingZone] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Node has it, but Hermes may not.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='textTransform']", message: 'textTransform is wrong for the Turkish i and ı.' },
      ],
    },
  },
  {
    // A stand-in implements an asynchronous interface with nothing to wait for.
    files: ['dev/stand-ins/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
