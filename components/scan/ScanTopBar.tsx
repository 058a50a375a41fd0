import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScansLeftBadge } from '../premium/ScansLeftBadge';
import { IconButton } from '../ui/IconButton';

export function ScanTopBar({ overCamera }: { overCamera: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { top } = useSafeAreaInsets();
  const variant = overCamera ? 'overPhoto' : 'plain';
  return (
    <View className="z-10 flex-row items-center justify-between gap-2 px-4" style={{ paddingTop: top + 12 }}>
      <IconButton
        variant={variant}
        icon="clock"
        label={t('scan.history')}
        onPress={() => router.navigate('/history')}
      />
      <ScansLeftBadge />
      <IconButton
        variant={variant}
        icon="settings"
        label={t('scan.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}
