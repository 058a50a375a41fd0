import { Pressable } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, selected, onPress }: Props) {
  const color = selected ? 'accent-ink' : 'muted';
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected }}
      aria-current={selected ? 'page' : undefined}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1 py-2 active:opacity-60"
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant={selected ? 'noteStrong' : 'note'} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
