import { engine } from '@/lib/sync/app-engine';

import { bindStore } from './bind-store';

export const useBoardStore = bindStore(engine.views.board);
