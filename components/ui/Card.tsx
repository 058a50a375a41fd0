import { View, type ViewProps } from 'react-native';

/** Has no padding of its own, so that rows can reach its edges. */
export function Card({ className = '', ...props }: ViewProps) {
  return (
    <View className={`overflow-hidden rounded-2xl border border-line bg-card ${className}`} {...props} />
  );
}
