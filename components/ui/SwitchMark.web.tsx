import { View } from 'react-native';

/** A browser's Switch holds an input of its own, which would be a second control inside the row. */
export function SwitchMark({ checked }: { checked: boolean }) {
  return (
    <View className={`w-12 rounded-full p-0.5 ${checked ? 'items-end bg-action' : 'bg-grey-on-photo'}`}>
      <View className="h-6 w-6 rounded-full bg-on-photo" />
    </View>
  );
}
