import { useTranslation } from 'react-i18next';
import { AccountCard } from '@/components/account/AccountCard';
import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.settings')}>
      <AccountCard />
    </Screen>
  );
}
