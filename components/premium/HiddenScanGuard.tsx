import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { FREE_HISTORY_SIZE } from '@/config/limits';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useIsScanHidden } from '@/hooks/useVisibleScans';

/** Wraps a screen that shows one scan, so that a link cannot reach a hidden one. */
export function HiddenScanGuard({ scanId, children }: PropsWithChildren<{ scanId: string }>) {
  const { t } = useTranslation();
  const { data: isHidden, isError, refetch } = useIsScanHidden(scanId);
  const openPaywall = useOpenPaywall();
  if (isHidden === false) return children;
  return (
    <Screen leave="back">
      {isHidden ? (
        <EmptyState
          icon="lock"
          title={t('premium.hiddenScan.title')}
          message={t('premium.hiddenScan.message', { count: FREE_HISTORY_SIZE })}
        >
          <Button label={t('premium.unlock')} onPress={() => openPaywall('history')} />
        </EmptyState>
      ) : isError ? (
        <EmptyState icon="alert-circle" tint="red" title={t('premium.hiddenScan.failed')}>
          <Button label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
