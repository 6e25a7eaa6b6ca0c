import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { engine } from '@/lib/sync/app-engine';
import { followDevice } from '@/lib/sync/device-events';

/** Starts the engine, and with it the queues and the live connection, and provides its query client. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    void engine.start();
    return followDevice(engine);
  }, []);

  return <QueryClientProvider client={engine.queries}>{children}</QueryClientProvider>;
}
