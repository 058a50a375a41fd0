import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountCard } from '@/components/account/AccountCard';
import { PlanCard } from '@/components/premium/PlanCard';
import { AboutSection } from '@/components/settings/AboutSection';
import { DeleteAllData } from '@/components/settings/DeleteAllData';
import { ScanningSection } from '@/components/settings/ScanningSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <View>
        <SectionLabel>{t('settings.plan')}</SectionLabel>
        <PlanCard />
      </View>
      <AccountCard />
      <ScanningSection />
      <ThemeSection />
      <AboutSection />
      <DeleteAllData />
    </Screen>
  );
}
