import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Message } from './Message';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. Open for as long as it is rendered. */
export function ConfirmDialog({ title, message, confirmLabel, busy, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <View className="mx-6 shrink rounded-3xl bg-card">
        <ScrollView contentContainerClassName="gap-2 px-6 pb-3 pt-6">
          <Message icon="alert-triangle" tint="red" title={title} message={message} />
          <Button variant="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
