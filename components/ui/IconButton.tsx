import { Pressable } from 'react-native';
import type { ColorToken } from '@/config/theme';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { ground: 'bg-transparent', color: 'ink' },
  quiet: { ground: 'bg-transparent', color: 'muted' },
  primary: { ground: 'bg-action', color: 'on-action' },
  overPhoto: { ground: 'bg-glass', color: 'on-photo' },
} satisfies Record<string, { ground: string; color: ColorToken }>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  large?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', large }: Props) {
  const { ground, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center rounded-full active:opacity-60 ${large ? 'h-14 w-14' : 'h-11 w-11'} ${ground}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
