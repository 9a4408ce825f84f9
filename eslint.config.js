const fs = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

/** The layers of `src/` that each layer may import. docs/architecture.md explains them. */
const ALLOWED_IMPORTS = {
  root: ['features', 'ui', 'content', 'user-data', 'services', 'domain'],
  app: ['features', 'ui'],
  features: ['ui', 'content', 'user-data', 'services', 'domain'],
  ui: ['domain'],
  content: ['services', 'domain'],
  'user-data': ['services', 'domain'],
  services: ['domain'],
  native: ['services', 'domain'],
  domain: [],
};

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));
const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: '.',
    except: ['node_modules', ...[layer, ...allowedLayers].map((name) => `src/${name}`)],
  })),
  ...featureNames.map((featureName) => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
  { target: 'pipeline', from: '.', except: ['node_modules', 'pipeline', 'src/domain'] },
  { target: 'preview', from: 'src/native' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/screens/**'];

module.exports = defineConfig([
  globalIgnores(['generated', 'preview/public', 'preview/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    // Libraries are not parsed for cycles or exports: the compiler checks their exports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
      // generated/ does not exist before the first build.
      'import/no-unresolved': ['error', { ignore: ['/generated/assets$'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    // An ambient module declaration can name a project type only through `import()`.
    files: ['*.d.ts'],
    rules: { '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }] },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a color of the theme.' },
        {
          selector:
            'JSXElement[openingElement.name.name=/View$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.raw=/^.\\s.$/])',
          message: 'The phone renders a string only inside Text.',
        },
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'iOS has no live regions. Use useAnnounceChanges.',
        },
        { selector: 'BinaryExpression > Literal[value="web"]', message: 'Pass the difference in as a service.' },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|Segmenter|PluralRules)$/]',
          message: 'Hermes lacks this API.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/ui/text.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use Text or Span from src/ui/text.' },
        { name: 'date-fns', message: 'Import each function by its own path.' },
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by its own path.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo', 'expo-*', 'node:*'] }] },
  },
]);
