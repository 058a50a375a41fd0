import { useTranslation } from 'react-i18next';
import { judgeVegetarian } from '@/label/diet';
import { STATUSES, type Reading } from '@/label/types';
import { NoticeCard } from '../ui/NoticeCard';
import { namesWithStatus } from './wording';

const LOOKS = {
  yes: { icon: 'check', tint: 'green' },
  no: { icon: 'x', tint: 'red' },
  unsure: { icon: 'help-circle', tint: 'orange' },
} as const;

export function VegetarianCard({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const verdict = judgeVegetarian(reading);
  if (!verdict) return null;
  const { answer, causes } = verdict;
  const names = STATUSES.flatMap((status) => namesWithStatus({ ...reading, items: causes }, status)).join(
    ', ',
  );
  const message =
    answer === 'unsure' && !names
      ? t('diet.vegetarian.incomplete')
      : t(`diet.vegetarian.${answer}.message`, { names });
  return <NoticeCard {...LOOKS[answer]} title={t(`diet.vegetarian.${answer}.title`)} message={message} />;
}
