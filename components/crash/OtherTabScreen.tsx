import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';

export function OtherTabScreen({ onMoveHere }: { onMoveHere: () => void }) {
  const { t } = useTranslation();
  return (
    <ThemeScope>
      <ScrollView role="main" className="bg-page" contentContainerClassName="grow">
        <EmptyState icon="copy" title={t('crash.otherTab.title')} message={t('crash.otherTab.message')}>
          <Button label={t('crash.otherTab.moveHere')} onPress={onMoveHere} />
        </EmptyState>
      </ScrollView>
    </ThemeScope>
  );
}
