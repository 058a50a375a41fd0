import { useColorScheme } from 'react-native';
import { PALETTES, type Scheme } from '@/config/theme';
import { useSettings } from './useSettings';

export function useTheme() {
  const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme } = useSettings().settings;
  const scheme = theme === 'system' ? system : theme;
  return { scheme, colors: PALETTES[scheme] };
}
