import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import tseslint from 'typescript-eslint'

const root = import.meta.dirname
const SHARED = ['shared/src/**/*.ts']
const BACKEND = ['backend/src/**/*.ts']
const MOBILE_LAYERS = ['app', 'features', 'stores', 'services']
const MOBILE_KIT = ['components', 'constants', 'hooks']
const MOBILE = [...MOBILE_LAYERS, ...MOBILE_KIT].map((folder) => `mobile/${folder}/**/*.{ts,tsx}`)
const BACKEND_LAYERS = ['routers', 'services', 'repositories', 'db']

/** Zones in which no layer imports one listed before it. */
function oneWay(base, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${base}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${base}/${above}`),
    message: `Imports point one way: ${layers.join(' -> ')}.`,
  }))
}

const featuresDir = join(root, 'mobile/features')
const features = existsSync(featuresDir) ? readdirSync(featuresDir) : []

const throughIndex = features.map((feature) => ({
  target: [
    'mobile/app',
    ...features.filter((other) => other !== feature).map((other) => `mobile/features/${other}`),
  ],
  from: `mobile/features/${feature}`,
  except: ['./index.ts'],
  message: `Import it from '@/features/${feature}'.`,
}))

const zones = [
  { target: 'shared/src', from: ['backend', 'mobile'] },
  { target: 'backend/src', from: ['mobile', 'backend/test'] },
  { target: 'mobile', from: 'backend/src' },
  { target: ['mobile', 'backend'], from: 'shared/src', except: ['./index.ts'] },
  ...oneWay('mobile', MOBILE_LAYERS),
  ...throughIndex,
  {
    target: MOBILE_KIT.map((folder) => `mobile/${folder}`),
    from: ['mobile/app', 'mobile/features'],
    message: 'What every screen may use knows no feature.',
  },
  {
    target: ['mobile/stores', 'mobile/services', 'mobile/constants'],
    from: ['mobile/components', 'mobile/hooks'],
    message: 'Only screens use components and hooks.',
  },
  ...oneWay('backend/src', ['cli', ...BACKEND_LAYERS]),
  {
    target: 'backend/src/routers',
    from: ['backend/src/repositories', 'backend/src/db'],
    message: 'A router reaches the database through a service.',
  },
  {
    target: 'backend/src/core',
    from: ['cli', 'routers', 'services', 'repositories'].map((layer) => `backend/src/${layer}`),
    message: 'Every layer may use core, so core knows none but the database.',
  },
]

const ONE_BY_ONE = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each part by its own path: the root brings the whole library into the app.',
}))

const NO_CLOCK =
  'The rules have no clock and no chance of their own: take the value as an argument.'

const NOT_ON_PHONES = { property: 'toSorted', message: 'A phone may lack it. Sort a copy instead.' }

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '.cache',
    'mobile/{ios,android}',
    'playwright-report',
    'test-results',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      // Following imports into libraries is slow, and the type check covers them.
      'import/ignore': ['node_modules'],
      'import/resolver': {
        node: false,
        typescript: { project: join(root, 'mobile/tsconfig.json') },
      },
    },
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    // Only in the app are settings replaced by name at build time.
    ignores: ['mobile/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    // Playwright's fixtures take `{}` and a callback named `use`, which is no React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: [...SHARED, ...BACKEND, ...MOBILE, 'scripts/**/*.ts', 'bench/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // Fastify's plugins, and twins of asynchronous modules, are async with nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: [...SHARED, ...BACKEND, ...MOBILE],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: root, zones }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: ONE_BY_ONE }],
    },
  },
  {
    files: MOBILE,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', NOT_ON_PHONES],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: SHARED,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'The rules also run on the server.' }] },
      ],
      'no-restricted-properties': [
        'error',
        NOT_ON_PHONES,
        { object: 'Date', property: 'now', message: NO_CLOCK },
        { object: 'Math', property: 'random', message: NO_CLOCK },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
      ],
    },
  },
)
