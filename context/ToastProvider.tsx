import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

const VISIBLE_MS = 4000;

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export const useShowToast = () => useContext(ShowToastContext);
export const useCurrentToast = () => useContext(CurrentToastContext);
