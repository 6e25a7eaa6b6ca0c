import { engine } from '@/lib/sync/app-engine';

import { bindStore } from './bind-store';

export const useSessionStore = bindStore(engine.views.session);
