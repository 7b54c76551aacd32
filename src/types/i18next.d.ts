import 'i18next';
import type { ja } from '../i18n/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}
