import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Reading } from '@/label/types';
import { costsAScan } from '@/services/scanning';
import { Button } from '../ui/Button';
import { NoticeCard } from '../ui/NoticeCard';

/** Offers a Retake where the missing part of the list could change the answer. */
export function IncompleteCard({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { incomplete, rating } = reading;
  if (!incomplete || rating === 'not_vegan') return null;
  const advice = t(`result.incomplete.${incomplete}.message`);
  return (
    <NoticeCard
      icon="crop"
      tint="orange"
      title={t(`result.incomplete.${incomplete}.title`)}
      message={costsAScan(reading) ? advice : `${advice} ${t('result.incomplete.free')}`}
    >
      <Button icon="camera" label={t('common.retake')} onPress={() => router.dismissTo('/')} />
    </NoticeCard>
  );
}
