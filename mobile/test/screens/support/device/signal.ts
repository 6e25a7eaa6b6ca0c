/** The phone's signal, as the mocked network modules see it. */
export const signal = {
  online: true,
  listeners: new Set<() => void>(),
  set(online: boolean) {
    signal.online = online;
    signal.listeners.forEach((listener) => listener());
  },
};
