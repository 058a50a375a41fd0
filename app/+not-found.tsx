import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen leave="back">
      <EmptyState icon="compass" title={t('common.notFound.title')} message={t('common.notFound.message')}>
        <Button label={t('common.goToScan')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
