import '@/global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SessionUpkeep } from '@/components/account/SessionUpkeep';
import { ErrorBoundary } from '@/components/crash/ErrorBoundary';
import { RootNavigator } from '@/components/RootNavigator';
import { EntitlementProvider } from '@/context/EntitlementProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { ScanSessionProvider } from '@/context/ScanSessionProvider';
import { ServicesProvider } from '@/context/ServicesProvider';
import { ToastProvider } from '@/context/ToastProvider';
import { i18n } from '@/i18n';

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ServicesProvider>
          <QueryProvider>
            <ToastProvider>
              <EntitlementProvider>
                <SessionUpkeep />
                <ErrorBoundary>
                  <ScanSessionProvider>
                    <RootNavigator />
                  </ScanSessionProvider>
                </ErrorBoundary>
              </EntitlementProvider>
            </ToastProvider>
          </QueryProvider>
        </ServicesProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
