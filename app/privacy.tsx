import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { TextSection } from '@/components/ui/TextSection';

const SECTIONS = ['photos', 'account', 'purchases', 'diagnostics', 'deleting'] as const;

export default function PrivacyRoute() {
  const { t } = useTranslation();
  return (
    <Screen leave="back" title={t('privacy.title')}>
      {SECTIONS.map((section) => (
        <TextSection
          key={section}
          title={t(`privacy.sections.${section}.title`)}
          body={t(`privacy.sections.${section}.body`)}
        />
      ))}
    </Screen>
  );
}
