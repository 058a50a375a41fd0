import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  note?: string;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, note, checked, onPress }: Props) {
  const shape = role === 'radio' ? 'rounded-full' : 'rounded-md';
  const fill = checked ? 'border-action bg-action' : 'border-muted';
  const mark = (
    <View className={`h-6 w-6 items-center justify-center border-2 ${shape} ${fill}`}>
      {checked && <Icon name="check" size={14} color="on-action" />}
    </View>
  );
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      className="active:bg-sunken"
    >
      <ListRow label={label} note={note} trailing={mark} />
    </Pressable>
  );
}
