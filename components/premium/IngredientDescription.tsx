import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/context/EntitlementProvider';
import type { IngredientDetails } from '@/dictionary/types';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';

export function IngredientDescription({
  shortDesc,
  longDesc,
}: Pick<IngredientDetails, 'shortDesc' | 'longDesc'>) {
  const { t } = useTranslation();
  const { isPremium } = useEntitlement();
  const openPaywall = useOpenPaywall();
  if (isPremium || longDesc === shortDesc) return <Text selectable>{longDesc}</Text>;
  return (
    <View className="gap-3">
      <Text selectable>{shortDesc}</Text>
      <Text variant="note" color="muted">
        {t('premium.unlockNote')}
      </Text>
      <Button
        variant="secondary"
        icon="lock"
        label={t('premium.unlock')}
        onPress={() => openPaywall('description')}
      />
    </View>
  );
}
