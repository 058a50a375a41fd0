import { Pressable } from 'react-native';
import { CheckMark } from './CheckMark';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface Props {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  note?: string;
  icon?: IconName;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, checked, onPress, ...row }: Props) {
  const mark =
    role === 'switch' ? (
      <SwitchMark checked={checked} />
    ) : (
      <CheckMark checked={checked} round={role === 'radio'} />
    );
  return (
    <Pressable
      role={role}
      aria-label={row.label}
      accessibilityHint={row.note}
      aria-checked={checked}
      onPress={onPress}
      className="active:bg-sunken"
    >
      <ListRow {...row} trailing={mark} />
    </Pressable>
  );
}
