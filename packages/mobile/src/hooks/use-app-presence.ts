import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { attempt } from '../stores/notices';
import { useCore } from '../stores/running-app';

/** Tells the core when the app comes and goes. */
export function useAppPresence(): void {
  const { lifecycle } = useCore();
  const queryClient = useQueryClient();
  useEffect(() => {
    // "inactive" is only Control Centre or a prompt lying over the app, which keeps running.
    let isInFront = true;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== (isInFront ? 'background' : 'active')) return;
      isInFront = !isInFront;
      attempt(isInFront ? lifecycle.enterForeground() : lifecycle.enterBackground());
      // Days may have passed, and "this week" with them.
      if (isInFront) void queryClient.invalidateQueries();
    });
    attempt(lifecycle.enterForeground());
    return () => subscription.remove();
  }, [lifecycle, queryClient]);
}
