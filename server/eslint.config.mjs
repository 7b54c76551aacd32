import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Top to bottom. A module imports only the modules of lower layers, types and repositories included. */
const MODULE_LAYERS = [
  ['userLifecycle'],
  ['inbox'],
  ['accountLinks', 'terminal', 'history', 'push', 'disputes', 'reconciliation'],
  ['payments', 'transfers', 'tax'],
  ['transactions', 'presentCodes', 'paymentRequests'],
  ['aliases', 'dailyLimits'],
  ['idempotency', 'accounts', 'kyc'],
  ['auth', 'fraud'],
  ['sms', 'activities'],
  ['users', 'merchants', 'banks', 'events', 'outbox', 'verification'],
];

const LAYERS = [
  ['jobs'],
  ['console', 'portal', 'pages', 'webhooks'],
  ['sites'],
  ...MODULE_LAYERS.map((names) => names.map((name) => `modules/${name}`)),
  ['http'],
  ['gateways'],
  ['db'],
  ['text'],
].map((directories) => directories.map((directory) => `src/${directory}`));

const unlistedModules = readdirSync(
  `${import.meta.dirname}/src/modules`
).filter((name) => !MODULE_LAYERS.flat().includes(name));
if (unlistedModules.length > 0) {
  throw new Error(`MODULE_LAYERS lacks ${unlistedModules.join(', ')}`);
}

const layerZones = LAYERS.flatMap((directories, index) =>
  directories.map((target) => ({
    target,
    from: [
      'dev',
      ...LAYERS.slice(0, index + 1)
        .flat()
        .filter((directory) => directory !== target),
    ],
  }))
);

export default defineConfig([
  { ignores: ['dist/', 'src/types/*Schema.d.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      'curly': 'error',
      'eqeqeq': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/assets/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{src,dev,bench,test/faults}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'src', from: ['dev', 'test', 'bench'] },
            {
              target: ['src/types', 'src/dependencies.ts'],
              from: 'src/modules',
            },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'import-x/no-extraneous-dependencies': [
        'error',
        { devDependencies: false },
      ],
    },
  },
  {
    files: ['src/{console,portal,modules}/*/*[rR]epository.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.\\./\\.\\./(db|types)/)',
              message: 'A repository imports only db/ and types/.',
            },
          ],
        },
      ],
    },
  },
]);
