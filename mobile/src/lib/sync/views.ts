import type { Location, ScheduleDetail, User } from '@dock-scheduling/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { Projection } from '../cache/projection';
import type { PanelSection, QueuedPhoto, QueueView, ScheduleRow, SessionState } from './types';

export interface SessionView {
  state: SessionState;
  /** Outlasts a sign-out, for the screens that are still on their way out. */
  lastUser: User | null;
  accessToken: string;
  server: string;
  colleagueBacklog: number;
}

export interface ConnectionView {
  offline: boolean;
  /** The last catch-up failed, although the server may answer. */
  behind: boolean;
  lastUpdatedAt: number | null;
}

export interface LocationView {
  locations: readonly Location[];
  selectedId: string | null;
}

export interface BoardView {
  /** The Panel of the locations in view has been fetched, now or before. */
  isLoaded: boolean;
  sections: readonly PanelSection[];
  rows: ReadonlyMap<string, ScheduleRow>;
  details: ReadonlyMap<string, ScheduleDetail>;
  projection: Projection;
}

export interface UnsentView extends QueueView {
  photos: readonly QueuedPhoto[];
}

/** All that the screens can see of the engine. Only the engine writes to these. */
export interface Views {
  session: StoreApi<SessionView>;
  connection: StoreApi<ConnectionView>;
  clock: StoreApi<{ now: number }>;
  location: StoreApi<LocationView>;
  board: StoreApi<BoardView>;
  queue: StoreApi<UnsentView>;
}

export function createViews(now: number): Views {
  return {
    session: createStore<SessionView>(() => ({
      state: { status: 'starting' },
      lastUser: null,
      accessToken: '',
      server: '',
      colleagueBacklog: 0,
    })),
    connection: createStore<ConnectionView>(() => ({ offline: false, behind: false, lastUpdatedAt: null })),
    clock: createStore(() => ({ now })),
    location: createStore<LocationView>(() => ({ locations: [], selectedId: null })),
    board: createStore<BoardView>(() => ({
      isLoaded: false,
      sections: [],
      rows: new Map(),
      details: new Map(),
      projection: Projection.of({ schedules: new Map(), bays: new Map() }),
    })),
    queue: createStore<UnsentView>(() => ({ waiting: [], setAside: [], conflicts: [], unreadable: 0, photos: [] })),
  };
}

/** Wakes no subscriber unless something differs. */
export function publish<T extends object>(store: StoreApi<T>, changes: Partial<T>): void {
  if (!shallow(store.getState(), { ...store.getState(), ...changes })) store.setState(changes);
}

export function clearUserViews({ connection, location, board, queue }: Views): void {
  connection.setState({ behind: false, lastUpdatedAt: null });
  location.setState(location.getInitialState());
  board.setState(board.getInitialState());
  queue.setState(queue.getInitialState());
}
