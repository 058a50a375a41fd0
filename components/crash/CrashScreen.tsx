import { useNavigationContainerRef } from 'expo-router';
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
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    reportError('render_failed', error);
    void hideAsync();
  }, [reportError, error]);

  /** The router would reopen the screen that failed. Keeping the root's key keeps the services. */
  function restartAtScan() {
    const [{ key, name }] = navigation.getRootState().routes;
    navigation.resetRoot({ routes: [{ key, name, state: { routes: [{ name: 'index' }] } }] });
    onRestart();
  }

  return (
    <ThemeScope>
      <ScrollView
        className="bg-page"
        contentContainerClassName="grow"
        contentInsetAdjustmentBehavior="always"
      >
        <EmptyState icon="alert-triangle" tint="orange" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('common.goToScan')} onPress={restartAtScan} />
        </EmptyState>
      </ScrollView>
    </ThemeScope>
  );
}
