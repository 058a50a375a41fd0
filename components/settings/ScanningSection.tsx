import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function ScanningSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  const { keepPhotos, avoidedIds, avoidedKinds } = useSettings().settings;
  const update = useUpdateSettings();
  const avoided = avoidedIds.length + avoidedKinds.length;
  const label = t('settings.keepPhotos.label');
  const toggle = () => update.mutate({ keepPhotos: !keepPhotos });
  const control = (
    <Switch
      aria-label={label}
      value={keepPhotos}
      onValueChange={toggle}
      trackColor={{ true: colors.accent, false: colors.grey }}
    />
  );
  return (
    <Section title={t('settings.scanning')}>
      <ListRow icon="image" label={label} note={t('settings.keepPhotos.note')} trailing={control} />
      <ListRow
        icon="slash"
        tint="orange"
        label={t('diet.avoid.title')}
        value={avoided > 0 ? String(avoided) : undefined}
        onPress={() => router.navigate('/avoid')}
      />
    </Section>
  );
}
