import { useMutation } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

/** Asks for the camera once if nobody has yet, and looks again whenever the user comes back to the screen. */
export function useCameraAccess(visible: boolean) {
  const [permission, request, refresh] = useCameraPermissions({ get: false });
  const { mutate: ask, isIdle, isPending } = useMutation({ mutationFn: () => request() });
  const firstTime = isIdle && permission?.status === 'undetermined';

  useEffect(() => {
    if (visible) void refresh();
  }, [visible, refresh]);

  useEffect(() => {
    if (visible && firstTime) ask();
  }, [visible, firstTime, ask]);

  return {
    granted: permission?.granted ?? false,
    denied: permission !== null && !permission.granted && !firstTime && !isPending,
    askAgain: permission?.canAskAgain ? () => ask() : undefined,
  };
}
