import { Pressable } from 'react-native';

export function Scrim({ onPress }: { onPress: () => void }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} className="absolute inset-0 bg-scrim" />;
}
