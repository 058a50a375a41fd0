import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorToken } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';

const VARIANTS = {
  title: 'text-3xl font-bold tracking-tight',
  heading: 'text-xl font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  note: 'text-sm',
  noteStrong: 'text-sm font-semibold',
  label: 'text-xs font-bold uppercase tracking-wider',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'ink', className = '', style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
