import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '../ui/Text';

/** Lies under its row, out of reach of the keyboard and of screen readers, which use the row's bin. */
export function SwipeAction({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="swipe-delete"
      onPress={onPress}
      className="min-w-24 items-center justify-center bg-red-soft px-4 active:opacity-70"
    >
      <Text variant="strong" color="red-ink">
        {t('history.delete')}
      </Text>
    </Pressable>
  );
}
