import type { QueryStatus } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';

const ICONS = { failed: 'hard-drive', noMatch: 'search', empty: 'clock' } as const;

interface Props {
  status: QueryStatus;
  searching: boolean;
  onRetry: () => void;
}

export function NoRows({ status, searching, onRetry }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  if (status === 'pending') return <Spinner />;
  const cause = status === 'error' ? 'failed' : searching ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`history.${cause}.title`)}
      message={t(`history.${cause}.message`)}
    >
      {cause === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
      {cause === 'empty' && <Button label={t('common.goToScan')} onPress={() => router.dismissTo('/')} />}
    </EmptyState>
  );
}
