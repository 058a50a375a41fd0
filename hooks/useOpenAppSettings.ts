import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useShowToast } from '@/context/ToastProvider';

/** A page cannot open the browser's settings, so there it says where they are. */
export function useOpenAppSettings() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => {
    if (Platform.OS === 'web') showToast({ kind: 'error', message: t('scan.browserSettings') });
    else void openSettings();
  };
}
