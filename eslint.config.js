import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const SHIPPED_CODE = ['./index.js', './app.config.js', './src', './functions'];
const SHARED_LAYERS = ['./src/components', './src/hooks', './src/lib', './src/theme'];

const IMPORT_ZONES = [
  {
    target: SHIPPED_CODE,
    from: ['./dev', './test'],
    message: 'Shipped code imports nothing from dev/ or test/.',
  },
  {
    target: './src/features',
    from: './src/app',
    message: 'Imports run from src/app to src/features.',
  },
  {
    target: SHARED_LAYERS,
    from: ['./src/app', './src/features'],
    message: 'Shared layers import nothing from src/app or src/features.',
  },
  {
    target: './src',
    from: ['./functions', './node_modules/arcbook-functions'],
    except: ['./domain'],
    message: 'The app imports only functions/domain from the server workspace.',
  },
  {
    target: './functions',
    from: './src',
    message: 'functions/ is deployed without src/.',
  },
  {
    target: './functions/domain',
    from: './functions',
    except: ['./domain'],
    message: 'The domain imports no server code.',
  },
];

function forbidImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

export default defineConfig([
  globalIgnores(['build', 'dist', 'test-results', 'dev/.data', '**/.expo']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['src/components/**', 'src/**/*Screen.js'],
    rules: forbidImports('^@?firebase(/|$)', "Views reach Firebase through a feature's services."),
  },
  {
    files: ['functions/domain/**'],
    rules: forbidImports('^@?(firebase|react|expo)', 'The domain imports no Firebase or React.'),
  },
  {
    // Node resolves these imports itself and, unlike Metro and Jest, requires the extension.
    files: ['functions/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['*.config.js', 'functions/**', 'dev/**', 'test/**'],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);
