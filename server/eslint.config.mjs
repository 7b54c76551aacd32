import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Top to bottom. A layer imports only lower layers, and any repository. */
const LAYERS = [
  ['console', 'jobs', 'webhooks'],
  ['modules/{payments,transfers,tax,history,push,users}'],
  ['modules/{transactions,presentCodes,merchants}'],
  ['modules/{accounts,aliases,kyc}'],
  ['modules/auth'],
  ['modules/{fraud,events,banks,notices,verification}'],
  ['gateways', 'http'],
  ['db', 'text'],
].map((directories) => directories.map(getSourceGlob));

const REPOSITORY_GLOB = getSourceGlob('modules') + '/*[rR]epository.ts';

function getSourceGlob(directory) {
  return `${import.meta.dirname}/src/${directory}/**`;
}

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  except: [REPOSITORY_GLOB],
}));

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
    files: ['src/{console,modules}/*/*[rR]epository.ts'],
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
