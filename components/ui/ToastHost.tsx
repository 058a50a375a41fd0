import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentToast } from '@/context/ToastProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { Text } from './Text';

export function ToastHost() {
  const toast = useCurrentToast();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: top + 12 }}>
      <Entrance key={toast.message}>
        <View role="alert" className="max-w-lg flex-row items-center gap-3 rounded-2xl bg-ink px-4 py-3">
          <Icon name={toast.kind === 'error' ? 'alert-circle' : 'check-circle'} color="page" />
          <Text variant="noteStrong" color="page" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}
