import { useStore, type StoreApi } from 'zustand';

export type StoreHook<State> = <T>(select: (state: State) => T) => T;

/** Gives React a read-only hook on one of the engine's stores. */
export function bindStore<State>(store: StoreApi<State>): StoreHook<State> {
  return function useBoundStore(select) {
    return useStore(store, select);
  };
}
