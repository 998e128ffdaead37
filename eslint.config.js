const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** What each layer may import besides itself. Only tests, benchmarks and dev/ import the rest. */
const LAYER_DEPENDENCIES = {
  app: ['components', 'contexts', 'lib', 'locales', 'contracts'],
  components: ['contexts', 'lib', 'locales', 'contracts'],
  contexts: ['lib', 'locales', 'contracts'],
  lib: ['contexts', 'locales', 'contracts'],
  locales: ['contracts'],
  contracts: [],
  functions: ['contracts'],
};
const LAYERS = Object.keys(LAYER_DEPENDENCIES);
const TOOLING_DIRECTORIES = ['dev', 'tests', 'bench'];
const PRODUCT_FILES = ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const layerZones = [
  {
    target: './index.ts',
    from: TOOLING_DIRECTORIES,
    message: 'Product code never imports tooling.',
  },
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, allowed]) => ({
    target: layer,
    from: [...LAYERS, ...TOOLING_DIRECTORIES].filter((name) => ![layer, ...allowed].includes(name)),
    message: `${layer}/ may import only from: ${[layer, ...allowed].join(', ')}.`,
  })),
];

const LUCIDE_BARREL = {
  name: 'lucide-react-native',
  message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
  allowTypeImports: true,
};
const ZOD_4 = {
  name: 'zod',
  message: "Zod 4's entry holds every locale and adds 230 KB to the bundle. Import zod/v3.",
};
const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use components/ui/Text, which applies the type scale and the theme.',
};

const ENVIRONMENT_BRANCHES = [
  "Identifier[name='__DEV__']",
  "BinaryExpression[left.object.name='Platform'][right.value='web']",
].map((selector) => ({ selector, message: 'Hand the difference in from dev/ as a service.' }));
const HEX_COLOR = {
  selector: 'Literal[value=/(^|\\[)#[0-9a-fA-F]{3,8}($|\\])/]',
  message: 'Use a colour from lib/theme/tokens.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, and they would parse every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['locales/**'], rules: { 'max-lines': 'off' } },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-imports': ['error', { paths: [LUCIDE_BARREL, ZOD_4, RAW_TEXT] }],
      'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES, HEX_COLOR] },
  },
  {
    files: ['components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [LUCIDE_BARREL, ZOD_4] }] },
  },
  // The server has no size limit, and Zod 4 parses a provider's 25,000 rows ten times as fast.
  { files: ['functions/**'], rules: { 'no-restricted-imports': 'off' } },
]);
