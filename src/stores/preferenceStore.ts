import { boolean, object, string, type ObjectSchema } from 'yup';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services';
import type { Language } from '../types/api';
import { readJson, writeJson } from './jsonStorage';
import { STORAGE_KEYS } from './storageKeys';

/** Preferences end with the session, so that the device's next user starts from the defaults. */
interface Preferences {
  language: Language;
  areNotificationsEnabled: boolean;
  hasRequestedNotifications: boolean;
  isSoundEnabled: boolean;
}

export interface PreferenceState extends Preferences {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  resetPreferences(): Promise<void>;
}

const choicesSchema: ObjectSchema<Partial<Preferences>> = object({
  language: string().oneOf(['ja', 'en'] as const),
  areNotificationsEnabled: boolean(),
  hasRequestedNotifications: boolean(),
  isSoundEnabled: boolean(),
});

export async function loadPreferenceStore({
  storage,
  device,
}: Services): Promise<StoreApi<PreferenceState>> {
  const defaults: Preferences = {
    language: device.getPreferredLanguage(),
    isSoundEnabled: true,
    areNotificationsEnabled: true,
    hasRequestedNotifications: false,
  };
  // Only choices are stored, so the language follows the device until the user picks one.
  let choices = await readJson(
    storage,
    STORAGE_KEYS.preferences,
    choicesSchema
  );

  return createStore<PreferenceState>((set) => ({
    ...defaults,
    ...choices,
    updatePreferences(changes) {
      set(changes);
      choices = { ...choices, ...changes };
      return writeJson(storage, STORAGE_KEYS.preferences, choices);
    },
    resetPreferences() {
      set(defaults);
      choices = undefined;
      return storage.removeItem(STORAGE_KEYS.preferences);
    },
  }));
}
