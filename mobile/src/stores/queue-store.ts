import { engine } from '@/lib/sync/app-engine';

import { bindStore } from './bind-store';

export const useQueueStore = bindStore(engine.views.queue);
