import { createContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import type { Scheme } from '@/config/theme';
import { useSettings } from '@/hooks/useSettings';

export const SchemeContext = createContext<Scheme>('light');

/** Watches the setting and the system once, for every text and icon. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme } = useSettings().settings;
  return <SchemeContext value={theme === 'system' ? system : theme}>{children}</SchemeContext>;
}
