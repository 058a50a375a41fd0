import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FREE_LIMITS } from '@/config/limits';
import { OFFLINE_DAYS } from '@/config/subscription';

const SECTIONS = ['guidance', 'plans', 'billing', 'cancelling', 'devices', 'rights'] as const;

export default function TermsRoute() {
  const { t } = useTranslation();
  return (
    <Screen leave="back" title={t('terms.title')}>
      {SECTIONS.map((section) => (
        <Card key={section} className="gap-1 p-4">
          <Text role="heading" aria-level={2} variant="strong">
            {t(`terms.sections.${section}.title`)}
          </Text>
          <Text color="muted">
            {t(`terms.sections.${section}.body`, { ...FREE_LIMITS, days: OFFLINE_DAYS })}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
