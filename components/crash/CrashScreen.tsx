import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useServices } from '@/context/ServicesProvider';

interface Props {
  error: unknown;
  onRestart: () => void;
}

export function CrashScreen({ error, onRestart }: Props) {
  const { t } = useTranslation();
  const { reportError } = useServices();

  useEffect(() => {
    reportError('render_failed', error);
    void hideAsync();
  }, [reportError, error]);

  return (
    <ThemeScope>
      <ScrollView className="bg-page" contentContainerClassName="grow" contentInsetAdjustmentBehavior="always">
        <EmptyState icon="alert-triangle" tint="orange" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('common.goToScan')} onPress={onRestart} />
        </EmptyState>
      </ScrollView>
    </ThemeScope>
  );
}
