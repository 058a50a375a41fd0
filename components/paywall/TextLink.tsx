import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  role: 'button' | 'link';
  disabled?: boolean;
  onPress: () => void;
}

export function TextLink({ label, ...pressable }: Props) {
  return (
    <Pressable {...pressable} className="min-h-[44px] justify-center rounded-xl px-3 active:opacity-60">
      <Text variant="noteStrong" color={pressable.disabled ? 'muted' : 'accent-ink'}>
        {label}
      </Text>
    </Pressable>
  );
}
