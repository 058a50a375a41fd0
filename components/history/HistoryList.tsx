import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastProvider';
import { useDeleteScan } from '@/hooks/useDeleteScan';
import type { useVisibleScans } from '@/hooks/useVisibleScans';
import type { ScanSummary } from '@/services/storage/types';
import { HiddenScansRow } from '../premium/HiddenScansRow';
import { HistoryRow } from './HistoryRow';
import { NoRows } from './NoRows';

interface Props {
  scans: ReturnType<typeof useVisibleScans>;
  searching: boolean;
}

export function HistoryList({ scans, searching }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deletion = useDeleteScan();
  // The callbacks of `mutate` would tell only of the last of several quick deletions.
  const remove = (scan: ScanSummary) =>
    deletion.mutateAsync(scan).then(
      () => showToast({ kind: 'success', message: t('history.deleted') }),
      () => showToast({ kind: 'error', message: t('history.deleteFailed') }),
    );

  return (
    <FlashList
      data={scans.data}
      keyExtractor={({ id }) => id}
      // The key keeps a recycled cell from showing another scan as swiped.
      renderItem={({ item }) => <HistoryRow key={item.id} scan={item} onDelete={() => remove(item)} />}
      onEndReached={() => void scans.fetchNextPage({ cancelRefetch: false })}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListEmptyComponent={
        <NoRows status={scans.status} searching={searching} onRetry={() => void scans.refetch()} />
      }
      ListFooterComponent={HiddenScansRow}
    />
  );
}
