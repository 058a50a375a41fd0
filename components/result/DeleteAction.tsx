import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastProvider';
import { useDeleteScan } from '@/hooks/useDeleteScan';
import { useGoBack } from '@/hooks/useGoBack';
import type { Scan } from '@/services/storage/types';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

export function DeleteAction({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const { mutateAsync, isPending } = useDeleteScan();
  const [open, setOpen] = useState(false);

  async function remove() {
    try {
      await mutateAsync(scan);
      showToast({ kind: 'success', message: t('actions.delete.done') });
      goBack();
    } catch {
      showToast({ kind: 'error', message: t('actions.delete.failed') });
    }
    setOpen(false);
  }

  return (
    <>
      <IconButton icon="trash-2" label={t('actions.delete.label')} onPress={() => setOpen(true)} />
      {open && (
        <ConfirmDialog
          title={t('actions.delete.title')}
          message={t('actions.delete.message')}
          confirmLabel={t('actions.delete.confirm')}
          busy={isPending}
          onConfirm={remove}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}
