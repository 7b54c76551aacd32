import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services';
import type { Language } from '../types/api';
import { readJson, writeJson } from './jsonStorage';
import { STORAGE_KEYS } from './storageKeys';

/** Preferences belong to the device, so they outlast a sign-out. */
interface Preferences {
  language: Language;
  areNotificationsEnabled: boolean;
  hasRequestedNotifications: boolean;
}

export interface PreferenceState extends Preferences {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function loadPreferenceStore({
  storage,
  device,
}: Services): Promise<StoreApi<PreferenceState>> {
  // Only choices are stored, so the language follows the device until the user picks one.
  let choices = await readJson<Partial<Preferences>>(
    storage,
    STORAGE_KEYS.preferences
  );

  return createStore<PreferenceState>((set) => ({
    language: device.getPreferredLanguage(),
    areNotificationsEnabled: true,
    hasRequestedNotifications: false,
    ...choices,
    updatePreferences(changes) {
      set(changes);
      choices = { ...choices, ...changes };
      return writeJson(storage, STORAGE_KEYS.preferences, choices);
    },
  }));
}
