import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {deviceStorage} from './storage';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface ThemeState {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): void;
}

/** A device setting, so it survives sign-out. */
export const useThemeStore = create<ThemeState>()(
  persist(
    set => ({
      preference: 'system',
      setPreference: preference => set({preference}),
    }),
    {name: 'theme', storage: createJSONStorage(() => deviceStorage)},
  ),
);
