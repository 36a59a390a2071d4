import { openCore } from '@library-manager/core';
import { useEffect, useState } from 'react';
import { openDevice } from '../services/open-device';
import { claimSoleInstance } from '../services/sole-instance';
import type { RunningApp } from '../stores/running-app';

export type StartUp =
  | { phase: 'starting' | 'openElsewhere' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; app: RunningApp };

async function startUp(): Promise<StartUp> {
  if (!(await claimSoleInstance())) return { phase: 'openElsewhere' };
  const device = await openDevice();
  return { phase: 'ready', app: { device, core: await openCore(device.ports) } };
}

export function useStartUp(): { state: StartUp; retry: () => void } {
  const [state, setState] = useState<StartUp>({ phase: 'starting' });
  const isStarting = state.phase === 'starting';
  useEffect(() => {
    if (isStarting)
      startUp().then(setState, (error: unknown) => setState({ phase: 'failed', error }));
  }, [isStarting]);
  return { state, retry: () => setState({ phase: 'starting' }) };
}
