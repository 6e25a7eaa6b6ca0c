import { engine } from '@/lib/sync/app-engine';

import { bindStore } from './bind-store';

export const useLocationStore = bindStore(engine.views.location);
