import expo from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Code under `target` may not import from the `from` folders. */
const zone = (target, ...from) => ({ target, from });
const inApp = (...folders) => folders.map((folder) => `app/src/${folder}`);
const inServer = (...folders) => folders.map((folder) => `server/src/${folder}`);
const SERVER_ENTRANCES = inServer('routes', 'realtime', 'jobs', 'operator');

const WORKSPACE_ZONES = [
  zone('core', 'app', 'server', 'dev', 'e2e', 'benchmarks'),
  zone('app', 'server', 'dev', 'e2e', 'benchmarks'),
  zone('server', 'app', 'dev', 'e2e', 'benchmarks'),
];

const LAYER_ZONES = [
  zone('app/src', 'app/test'),
  zone(inApp('screens', 'components'), ...inApp('services')),
  zone(inApp('components', 'hooks'), ...inApp('screens')),
  zone(inApp('store'), ...inApp('screens', 'components', 'hooks')),
  zone(inApp('services'), ...inApp('screens', 'components', 'hooks', 'store')),
  zone('server/src', 'server/test'),
  zone(SERVER_ENTRANCES, ...inServer('db/queries')),
  zone(inServer('services'), ...SERVER_ENTRANCES),
  zone(inServer('db', 'ai', 'mail'), ...inServer('services'), ...SERVER_ENTRANCES),
];

const boundaries = (zones) => ['error', { basePath: import.meta.dirname, zones }];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', '**/test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler checks these already, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-restricted-paths': boundaries(WORKSPACE_ZONES),
    },
  },
  {
    files: ['{app,core,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': boundaries([...WORKSPACE_ZONES, ...LAYER_ZONES]),
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: ['app/src/constants/theme.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Take type sizes from the theme.',
        },
      ],
    },
  },
  {
    files: TESTS,
    plugins: { jest },
    languageOptions: { globals: jest.environments.globals.globals },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'expect.poll'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
  {
    // These rules are about what Expo inlines into a bundle.
    files: ['{benchmarks,e2e,server,dev/server}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    settings: { jest: { globalPackage: 'vitest' } },
  },
  {
    files: ['core/**'],
    settings: { jest: { globalPackage: 'vitest' } },
  },
  {
    files: ['e2e/*.e2e.ts'],
    settings: { jest: { globalPackage: './support/fixtures' } },
  },
]);
