import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Benefits } from '@/components/paywall/Benefits';
import { Checkout } from '@/components/paywall/Checkout';
import { Pitch } from '@/components/paywall/Pitch';
import { PlanPicker } from '@/components/paywall/PlanPicker';
import { SmallPrint } from '@/components/paywall/SmallPrint';
import { TextLink } from '@/components/paywall/TextLink';
import { EmptyState } from '@/components/ui/EmptyState';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import { paywallReasonSchema } from '@/hooks/useOpenPaywall';
import { usePaywall } from '@/hooks/usePaywall';
import { useRestore } from '@/hooks/useStoreActions';

export default function PaywallRoute() {
  const { t } = useTranslation();
  const reason = paywallReasonSchema.parse(useLocalSearchParams().reason);
  const paywall = usePaywall();
  const { restore, isRestoring } = useRestore();

  if (paywall.isShared) {
    return (
      <Screen leave="close" title={t('paywall.title')}>
        <EmptyState icon="users" title={t('paywall.family.title')} message={t('paywall.family.message')} />
      </Screen>
    );
  }

  const restoreButton = (
    <TextLink
      role="button"
      label={t(`premium.restore.${isRestoring ? 'busy' : 'label'}`)}
      disabled={isRestoring || paywall.step === 'purchasing'}
      onPress={restore}
    />
  );
  return (
    <Screen
      leave="close"
      title={t('paywall.title')}
      actions={restoreButton}
      footer={<Checkout {...paywall} />}
    >
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <Entrance>
        <Pitch reason={paywall.isChange ? 'change' : reason} />
      </Entrance>
      {!paywall.isChange && (
        <Entrance order={1}>
          <Benefits reason={reason} coversFamily={paywall.selected?.familyShareable ?? false} />
        </Entrance>
      )}
      <PlanPicker {...paywall} />
      <SmallPrint />
    </Screen>
  );
}
