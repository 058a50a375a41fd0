import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

export function ShutterButton({ disabled, onPress }: { disabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('scan.shutter')}
      disabled={disabled}
      onPress={onPress}
      className={`h-20 w-20 rounded-full border-4 border-accent p-1 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1 rounded-full bg-on-photo" />
    </Pressable>
  );
}
