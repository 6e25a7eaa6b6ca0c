import { engine } from '@/lib/sync/app-engine';

import { bindStore } from './bind-store';

export const useConnectionStore = bindStore(engine.views.connection);
