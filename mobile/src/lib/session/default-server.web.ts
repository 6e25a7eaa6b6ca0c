/** The server serves the web build itself. */
export const SERVER_IS_EDITABLE: boolean = false;

export function defaultServer(): string {
  return window.location.origin;
}
