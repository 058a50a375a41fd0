import { View } from 'react-native';
import { Icon } from './Icon';

export function CheckMark({ checked, round }: { checked: boolean; round: boolean }) {
  const fill = checked ? 'border-action bg-action' : 'border-muted';
  return (
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${round ? 'rounded-full' : 'rounded-md'} ${fill}`}
    >
      {checked && <Icon name="check" size={14} color="on-action" />}
    </View>
  );
}
