import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/api/types';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  hasSeenOnboarding: boolean;
  hasSeenPermissions: boolean;
  dismissedSetupPhoneIds: string[];
}

export const usePreferencesStore = create(
  persist<Preferences>(
    () => ({
      theme: 'system',
      language: 'system',
      hasSeenOnboarding: false,
      hasSeenPermissions: false,
      dismissedSetupPhoneIds: [],
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
