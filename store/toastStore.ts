import { createStore, type StoreApi } from 'zustand';

import { playHaptic } from '@/services/device/haptics';

interface Toast {
  text: string;
  type: 'success' | 'warning';
}

export interface ToastState {
  toast?: Toast;
  /** Shows a short confirmation with the matching haptic effect. */
  showToast: (text: string, type?: Toast['type']) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    showToast(text, type = 'success') {
      playHaptic(type);
      set({ toast: { text, type } });
    },
    hideToast: () => set({ toast: undefined }),
  }));
}
