import { readdirSync } from 'node:fs';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';

const FEATURES = readdirSync(`${import.meta.dirname}/src/components`)
  .filter((name) => !['common', 'ui'].includes(name))
  .map((feature) => `src/components/${feature}`);

/** Top to bottom. A layer imports only lower layers. */
const LAYERS = [
  ['src/navigation'],
  FEATURES,
  ['src/components/common'],
  ['src/hooks', 'src/components/ui'],
  ['src/runtime'],
  ['src/api', 'src/services', 'src/stores'],
  ['src/i18n', 'src/theme', 'src/utils'],
];

const PHONE_ONLY_LIBRARIES = [
  '@bugsnag/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  'react-native-barcode-creator',
  'react-native-config',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nfc-manager',
  'react-native-nitro-*',
  'react-native-screen-brightness',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-sound',
  'react-native-view-shot',
  'react-native-vision-camera*',
  'rn-qr-generator',
];

const importZones = [
  { target: 'src', from: ['dev', 'server', 'test'] },
  { target: 'src/!(services)/**', from: 'src/services/native' },
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  ...FEATURES.map((target) => ({
    target,
    from: FEATURES.filter((feature) => feature !== target),
    message: 'Features open each other by route name.',
  })),
];

export default defineConfig([
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'test-results/',
      'src/api/schema.d.ts',
    ],
  },
  reactNativeConfig,
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: PHONE_ONLY_LIBRARIES }],
    },
  },
]);
