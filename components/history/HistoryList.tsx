import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastProvider';
import { useDeleteScan } from '@/hooks/useDeleteScan';
import { useRoom } from '@/hooks/useRoom';
import { useScanDate } from '@/hooks/useScanDate';
import type { useVisibleScans } from '@/hooks/useVisibleScans';
import type { ScanSummary } from '@/services/storage/types';
import { HiddenScansRow } from '../premium/HiddenScansRow';
import { HistoryRow } from './HistoryRow';
import { NoRows } from './NoRows';

/** In points: about one row. */
const DRAW_AHEAD = 100;

interface Props {
  scans: ReturnType<typeof useVisibleScans>;
  searching: boolean;
}

export function HistoryList({ scans, searching }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // The callbacks of `mutate` would tell only of the last of several quick deletions.
  const { mutateAsync: deleteScan } = useDeleteScan();
  const dateOf = useScanDate();
  const { isCramped } = useRoom();
  // While this stays the same, typing in the search field redraws no row.
  const renderRow = useCallback(
    ({ item }: { item: ScanSummary }) => (
      <HistoryRow
        scan={item}
        date={dateOf(item.createdAt)}
        withThumbnail={!isCramped}
        onDelete={() =>
          deleteScan(item).then(
            () => showToast({ kind: 'success', message: t('actions.delete.done') }),
            () => showToast({ kind: 'error', message: t('actions.delete.failed') }),
          )
        }
      />
    ),
    [dateOf, isCramped, deleteScan, showToast, t],
  );

  return (
    <FlashList
      data={scans.data}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      drawDistance={DRAW_AHEAD}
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
