import { engine } from '@/lib/sync/app-engine';

import { bindStore } from './bind-store';

export const useClockStore = bindStore(engine.views.clock);
