import { create } from 'zustand';

export type ToastKind = 'success' | 'error' | 'info';

export interface Toast {
  id: number;
  kind: ToastKind;
  message: string;
  detail?: string;
}

const TOAST_MS = 4000;

export const useToasts = create<{ current: Toast | null }>(() => ({ current: null }));

let lastId = 0;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces the toast on screen, if there is one. */
export function showToast(kind: ToastKind, message: string, detail?: string): void {
  lastId += 1;
  useToasts.setState({ current: { id: lastId, kind, message, detail } });
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_MS);
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToasts.setState({ current: null });
}
