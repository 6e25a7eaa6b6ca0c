import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const useAppearance = create<{ theme: ThemeChoice }>()(
  persist(() => ({ theme: 'system' as ThemeChoice }), {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseTheme(theme: ThemeChoice): void {
  useAppearance.setState({ theme });
}
