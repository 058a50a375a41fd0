import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FREE_LIMITS } from '@/config/limits';
import type { PaywallReason } from '@/hooks/useOpenPaywall';
import { LabelArt } from './LabelArt';

/** Below this, the picture would push the prices off the screen. */
const TALL_ENOUGH_FOR_ART = 800;

/** Says why the user is here. */
export function Pitch({ reason }: { reason: PaywallReason | 'change' }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="items-center gap-1">
      {height / fontScale >= TALL_ENOUGH_FOR_ART && <LabelArt />}
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {t(`paywall.reason.${reason}.title`)}
      </Text>
      <Text color="muted" className="max-w-xs text-center">
        {t(`paywall.reason.${reason}.message`, FREE_LIMITS)}
      </Text>
    </View>
  );
}
